import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { type Notice, noticeAtom, statusBarsHeightAtom } from "@/atoms/notice-atoms";
import { LARGE_TOUCH_TARGET_SIZE, SINGLE_COLUMN_MAX_WIDTH, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useRuntime } from "@/hooks/use-runtime";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";

const DURATION_MS = 5000;
/** Clear of the tabs and of the main button above them. */
const BOTTOM_OFFSET = 2 * LARGE_TOUCH_TARGET_SIZE + SPACING.gap;

function VisibleSnackbar({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const statusBarsHeight = useAtomValue(statusBarsHeightAtom);
  useVoiceOverAnnouncement(notice.message);
  return (
    <Portal>
      <Snackbar
        visible
        duration={Infinity}
        action={notice.action && { ...notice.action, contentStyle: styles.action }}
        onDismiss={onDismiss}
        wrapperStyle={[styles.wrapper, { bottom: BOTTOM_OFFSET + statusBarsHeight }]}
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
  // Paper's own timeout would not restart for a repeated message.
  useEffect(
    () => (notice ? scheduler.scheduleTask(DURATION_MS, () => setNotice(null)) : undefined),
    [notice, scheduler, setNotice],
  );
  return notice && <VisibleSnackbar key={notice.message} notice={notice} onDismiss={() => setNotice(null)} />;
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: "center", maxWidth: SINGLE_COLUMN_MAX_WIDTH },
  action: { minHeight: TOUCH_TARGET_SIZE },
  snackbar: { marginHorizontal: SPACING.screen },
});
