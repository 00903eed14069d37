import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { noticeAtom } from "@/atoms/notice-atoms";
import { LARGE_TOUCH_TARGET_SIZE, SINGLE_COLUMN_MAX_WIDTH, SPACING } from "@/constants/layout";

const DURATION_MS = 5000;

export function NoticeSnackbar() {
  const [notice, setNotice] = useAtom(noticeAtom);
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.message}
      visible
      duration={DURATION_MS}
      action={notice.action}
      onDismiss={() => setNotice(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      testID="notice"
    >
      {notice.message}
    </Snackbar>
  );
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
