import { least } from "d3-array";
import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { isAppActiveAtom } from "@/atoms/device-atoms";
import { type Notice, noticeAtom } from "@/atoms/notice-atoms";
import { openModalIdsAtom, snackbarAnchorEdgesAtom } from "@/atoms/overlay-atoms";
import { SINGLE_COLUMN_MAX_WIDTH, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useKeyboardTop } from "@/hooks/use-keyboard-top";
import { useRuntime } from "@/hooks/use-runtime";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";

const DURATION_MS = 5000;

/** Above the keyboard and the highest anchor, or at the bottom of a screen that has neither. */
function useWrapperStyle(hasModal: boolean): ViewStyle {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop() ?? frame.height;
  const anchorEdge = least(useAtomValue(snackbarAnchorEdgesAtom), ({ y }) => y);
  const bottomEdge = { x: 0, y: frame.height - insets.bottom, width: frame.width };
  // At the bottom, it would cover the buttons of a sheet.
  const { x, y, width } = hasModal ? { ...bottomEdge, y: insets.top } : (anchorEdge ?? bottomEdge);
  const left = Math.max(x, insets.left + SPACING.screen);
  const right = Math.min(x + width, frame.width - insets.right - SPACING.screen);
  return {
    // A snackbar that is taller than `minHeight` overlaps the anchor instead of leaving the screen.
    top: insets.top,
    minHeight: Math.min(y, keyboardTop) - insets.top,
    left,
    width: right - left,
    paddingHorizontal: Math.max(0, right - left - SINGLE_COLUMN_MAX_WIDTH) / 2,
  };
}

function VisibleSnackbar({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const { colors } = useAppTheme();
  const modalCount = useAtomValue(openModalIdsAtom).length;
  const wrapperStyle = useWrapperStyle(modalCount > 0);
  useVoiceOverAnnouncement(notice.message);
  return (
    // Portals stack in the order in which they mount.
    <Portal key={modalCount}>
      <Snackbar
        visible
        duration={Infinity}
        action={notice.action && { ...notice.action, contentStyle: styles.action }}
        onDismiss={onDismiss}
        wrapperStyle={[styles.wrapper, wrapperStyle]}
        style={[styles.snackbar, { borderColor: colors.secondaryText }]}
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
  wrapper: { bottom: "auto", justifyContent: "flex-end", paddingBottom: 0 },
  action: { minHeight: TOUCH_TARGET_SIZE },
  snackbar: { marginHorizontal: 0, marginVertical: SPACING.gap, borderWidth: 1 },
});
