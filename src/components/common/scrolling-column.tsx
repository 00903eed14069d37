import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";

interface Props {
  children: ReactNode;
  /** Stays at thumb height below the scrolling content. */
  footer?: ReactNode;
}

/** A stack of panels with the screen's padding. */
export function ScrollingColumn({ children, footer }: Props) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !footer && styles.contentToEdge]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <ColumnFooter>{footer}</ColumnFooter>}
    </>
  );
}

export function ColumnFooter({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tight },
  contentToEdge: { paddingBottom: SPACING.gap },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.gap,
  },
});
