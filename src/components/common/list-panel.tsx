import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "@/constants/layout";
import { Panel } from "./panel";

/** A panel of `ListRow`s with dividers between them. */
export function ListPanel({ children }: { children: ReactNode }) {
  return (
    <Panel isPadded={false}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.panel },
});
