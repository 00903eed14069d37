import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/button";
import { FailureMessage } from "@/components/common/failure-message";
import { LoadingMessage } from "@/components/common/loading-message";
import { StatusMessage } from "@/components/common/status-message";
import type { TraceListQuery } from "@/hooks/use-trace-list";

interface Props {
  list: TraceListQuery;
  /** What to offer when there are no traces at all. */
  emptyActions: ReactNode;
}

/** Says why a list has no rows. */
export function TraceListStatus({ list, emptyActions }: Props) {
  const { t } = useTranslation();
  if (list.hasFailed) return <FailureMessage title={t("traces.listFailed")} onRetry={list.reload} />;
  if (list.value?.totals.traceCount === 0) {
    return (
      <StatusMessage icon="map-marker-path" title={t("traces.empty.title")} testID="traces-empty">
        {emptyActions}
      </StatusMessage>
    );
  }
  const searchText = list.searchText.trim();
  if (!list.value || searchText === "") return <LoadingMessage />;
  return (
    <StatusMessage icon="magnify" title={t("traces.noMatch.title", { searchText })}>
      <Button label={t("traces.noMatch.clear")} variant="tonal" onPress={() => list.setSearchText("")} />
    </StatusMessage>
  );
}
