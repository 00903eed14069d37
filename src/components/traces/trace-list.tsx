import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Trace, TraceListItem } from "@/domain/traces/trace";
import { useFormatter } from "@/hooks/use-formatter";
import type { TraceListQuery } from "@/hooks/use-trace-list";
import { EmptyListActions } from "./empty-list-actions";
import { SwipeableTraceRow } from "./swipeable-trace-row";
import { type TraceAction, TraceActions } from "./trace-actions";
import { TraceListStatus } from "./trace-list-status";
import { TraceSearchField } from "./trace-search-field";
import { TraceTotalsPanel } from "./trace-totals-panel";

/** In screen heights. Each row has gesture handlers and an SVG, so the default of 21 mounts too many. */
const RENDER_WINDOW_SIZE = 5;

interface Props {
  list: TraceListQuery;
  selectedTraceId: string | undefined;
  onOpenTrace: (traceId: string) => void;
}

export function TraceList({ list, selectedTraceId, onOpenTrace }: Props) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const [swipedTraceId, setSwipedTraceId] = useState<string | null>(null);
  const [request, setRequest] = useState<{ trace: Trace; action: TraceAction } | null>(null);
  const items = list.value?.items ?? [];
  const totals = list.value?.totals;

  function openTrace(traceId: string) {
    setSwipedTraceId(null);
    onOpenTrace(traceId);
  }

  function startAction(trace: Trace, action: TraceAction) {
    setSwipedTraceId(null);
    setRequest({ trace, action });
  }

  function renderItem({ item, index }: ListRenderItemInfo<TraceListItem>) {
    const previousItem = items[index - 1];
    const monthText = formatMonth(item.createdAt);
    const startsMonth = !previousItem || formatMonth(previousItem.createdAt) !== monthText;
    return (
      <View style={styles.item}>
        {startsMonth && (
          <View style={styles.padded}>
            <SectionLabel>{monthText}</SectionLabel>
          </View>
        )}
        <SwipeableTraceRow
          trace={item}
          isSelected={item.id === selectedTraceId}
          isSwiped={item.id === swipedTraceId}
          onSwipeStart={() => setSwipedTraceId(item.id)}
          onSwipeClose={() => setSwipedTraceId((traceId) => (traceId === item.id ? null : traceId))}
          onOpen={() => openTrace(item.id)}
          onAction={(action) => startAction(item, action)}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          totals && totals.traceCount > 0 ? (
            <View style={styles.padded}>
              <TraceTotalsPanel totals={totals} />
              <TraceSearchField list={list} />
            </View>
          ) : undefined
        }
        ListEmptyComponent={<TraceListStatus list={list} emptyActions={<EmptyListActions />} />}
        ListFooterComponent={
          items.length === totals?.traceCount && items.length > 0 ? (
            <Text variant="caption" color="secondaryText" style={styles.reminder}>
              {t("traces.backup.reminder")}
            </Text>
          ) : undefined
        }
        onEndReached={list.loadMore}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        testID="trace-list"
      />
      {request && (
        <TraceActions trace={request.trace} initialAction={request.action} onClose={() => setRequest(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.gap },
  padded: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  item: { gap: SPACING.gap, paddingTop: SPACING.gap },
  reminder: { padding: SPACING.wide, textAlign: "center" },
});
