import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useTraceDetail } from "@/hooks/use-trace-detail";
import { TraceDetailContent } from "./trace-detail-content";
import { TraceDetailStatus } from "./trace-detail-status";
import { TraceMenuButton } from "./trace-menu-button";

/** The detail of a trace, beside the list on a wide window. */
export function TraceDetailPane({ traceId }: { traceId: string }) {
  const query = useTraceDetail(traceId);
  const detail = query.value;
  return (
    <View style={styles.pane} testID="trace-detail-pane">
      {detail && (
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
            {detail.trace.name}
          </Text>
          <TraceMenuButton key={detail.trace.id} trace={detail.trace} />
        </View>
      )}
      {detail ? <TraceDetailContent detail={detail} /> : <TraceDetailStatus query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list and the detail both have screen padding, of which one is enough between them.
  pane: { flex: 1, marginLeft: -SPACING.screen },
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.tight },
  title: { flex: 1, paddingLeft: SPACING.screen },
});
