import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { type Notice, noticeAtom } from "@/atoms/notice-atoms";
import { LARGE_TOUCH_TARGET_SIZE, SINGLE_COLUMN_MAX_WIDTH, SPACING } from "@/constants/layout";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";

const DURATION_MS = 5000;

function VisibleSnackbar({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  useVoiceOverAnnouncement(notice.message);
  return (
    <Snackbar
      visible
      duration={DURATION_MS}
      action={notice.action}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      testID="notice"
    >
      {notice.message}
    </Snackbar>
  );
}

export function NoticeSnackbar() {
  const [notice, setNotice] = useAtom(noticeAtom);
  return notice && <VisibleSnackbar key={notice.message} notice={notice} onDismiss={() => setNotice(null)} />;
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of the trip controls above it.
  wrapper: {
    bottom: 2 * LARGE_TOUCH_TARGET_SIZE + SPACING.gap,
    alignSelf: "center",
    maxWidth: SINGLE_COLUMN_MAX_WIDTH,
  },
  snackbar: { marginHorizontal: SPACING.screen },
});
