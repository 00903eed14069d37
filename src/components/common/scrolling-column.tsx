import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { SnackbarAnchor } from "./snackbar-anchor";

interface Props {
  children: ReactNode;
  /** Stays at thumb height below the scrolling content. */
  footer?: ReactNode;
  /** The height of a system bar that the content scrolls behind. Only for a column without a footer. */
  bottomInset?: number;
}

/** A stack of panels with the screen's padding. */
export function ScrollingColumn({ children, footer, bottomInset = 0 }: Props) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: SPACING.gap + bottomInset }]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <ColumnFooter>{footer}</ColumnFooter>}
    </>
  );
}

function ColumnFooter({ children }: { children: ReactNode }) {
  return <SnackbarAnchor style={styles.footer}>{children}</SnackbarAnchor>;
}

/** For `children` that scroll by themselves, as a virtualised list does. They get no padding. */
export function FixedColumn({ children, footer }: Pick<Props, "children" | "footer">) {
  return (
    <>
      <View style={styles.fill}>{children}</View>
      {Boolean(footer) && <ColumnFooter>{footer}</ColumnFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tight },
  footer: { gap: SPACING.gap, marginHorizontal: SPACING.screen, marginTop: SPACING.tight, marginBottom: SPACING.gap },
});
