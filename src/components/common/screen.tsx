import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SINGLE_COLUMN_MAX_WIDTH } from "@/constants/layout";
import { FixedColumn, ScrollingColumn } from "./scrolling-column";

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** Stays at thumb height below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a virtualised list does. They then get no padding. */
  isScrollable?: boolean;
  /** True for a two-column layout. A single column is centred on a wide window. */
  isFullWidth?: boolean;
  testID?: string;
}

/** Keeps content clear of system bars, cut-outs and the keyboard. */
export function Screen({ header, children, footer, isScrollable = true, isFullWidth = false, testID }: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const scrollsToEdge = isScrollable && !footer;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: scrollsToEdge ? 0 : bottomInset,
  };
  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} style={styles.fill}>
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={[styles.fill, !isFullWidth && styles.singleColumn]}>
          {header}
          {isScrollable ? (
            <ScrollingColumn footer={footer} bottomInset={bottomInset}>
              {children}
            </ScrollingColumn>
          ) : (
            <FixedColumn footer={footer}>{children}</FixedColumn>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  singleColumn: { alignSelf: "center", width: "100%", maxWidth: SINGLE_COLUMN_MAX_WIDTH },
});
