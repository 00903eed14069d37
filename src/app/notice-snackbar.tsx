import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isAppActiveAtom } from "@/atoms/device-atoms";
import { type Notice, noticeAtom } from "@/atoms/notice-atoms";
import { openModalIdsAtom, tabAccessoryHeightAtom } from "@/atoms/overlay-atoms";
import { LARGE_TOUCH_TARGET_SIZE, SINGLE_COLUMN_MAX_WIDTH, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useRuntime } from "@/hooks/use-runtime";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";

const DURATION_MS = 5000;
/** Clear of the tabs and of the main button above them. */
const BOTTOM_OFFSET = 2 * LARGE_TOUCH_TARGET_SIZE + SPACING.gap;

function VisibleSnackbar({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  const modalCount = useAtomValue(openModalIdsAtom).length;
  const bottom = BOTTOM_OFFSET + useAtomValue(tabAccessoryHeightAtom);
  useVoiceOverAnnouncement(notice.message);
  return (
    // Portals stack in the order in which they mount.
    <Portal key={modalCount}>
      <Snackbar
        visible
        duration={Infinity}
        action={notice.action && { ...notice.action, contentStyle: styles.action }}
        onDismiss={onDismiss}
        // At the bottom, it would cover the buttons of a sheet.
        wrapperStyle={[styles.wrapper, modalCount > 0 ? { top: insets.top, bottom: "auto" } : { bottom }]}
        style={styles.snackbar}
        testID="notice"
      >
        {notice.message}
      </Snackbar>
    </Portal>
  );
}

export function NoticeSnackbar() {
  const { scheduler } = useRuntime();
  const [notice, setNotice] = useAtom(noticeAtom);
  const isAppActive = useAtomValue(isAppActiveAtom);

  // Paper's own timeout neither restarts for a repeated message nor waits while the app is in the background.
  useEffect(() => {
    if (!notice || !isAppActive) return undefined;
    return scheduler.scheduleTask(DURATION_MS, () => setNotice(null));
  }, [notice, isAppActive, scheduler, setNotice]);

  return notice && <VisibleSnackbar key={notice.message} notice={notice} onDismiss={() => setNotice(null)} />;
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: "center", maxWidth: SINGLE_COLUMN_MAX_WIDTH },
  action: { minHeight: TOUCH_TARGET_SIZE },
  snackbar: { marginHorizontal: SPACING.screen },
});
