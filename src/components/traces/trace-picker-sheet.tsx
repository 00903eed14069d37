import { FlatList, StyleSheet, View } from "react-native";
import { Sheet } from "@/components/common/sheet";
import { SPACING } from "@/constants/layout";
import { useTraceList } from "@/hooks/use-trace-list";
import { EmptyListActions } from "./empty-list-actions";
import { TraceListStatus } from "./trace-list-status";
import { TraceRow } from "./trace-row";
import { TraceSearchField } from "./trace-search-field";

/** Fewer traces are quicker to scan than to search. */
const SEARCH_MIN_TRACE_COUNT = 8;

interface Props {
  title: string;
  onPick: (traceId: string) => void;
  onClose: () => void;
}

/** Lists the stored traces, or says that there are none. Picking one calls `onPick`, then `onClose`. */
export function TracePickerSheet({ title, onPick, onClose }: Props) {
  const list = useTraceList();
  const traceCount = list.value?.totals.traceCount ?? 0;

  function pickTrace(traceId: string) {
    onPick(traceId);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false} testID="trace-picker">
      {traceCount >= SEARCH_MIN_TRACE_COUNT && (
        <View style={styles.search}>
          <TraceSearchField list={list} />
        </View>
      )}
      <FlatList
        data={list.value?.items}
        renderItem={({ item }) => (
          <TraceRow trace={item} onPress={() => pickTrace(item.id)} testID={`pick-trace-${item.id}`} />
        )}
        ListEmptyComponent={<TraceListStatus list={list} emptyActions={<EmptyListActions onAction={onClose} />} />}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.panel, paddingBottom: SPACING.tight },
  list: { paddingHorizontal: SPACING.panel - SPACING.gap },
});
