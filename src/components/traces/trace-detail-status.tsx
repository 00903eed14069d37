import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/button";
import { FailureMessage } from "@/components/common/failure-message";
import { LoadingMessage } from "@/components/common/loading-message";
import { StatusMessage } from "@/components/common/status-message";
import { useOpenTab } from "@/hooks/use-open-tab";
import type { StoredQuery } from "@/hooks/use-stored-query";

/** Says why `query` has no trace to show. */
export function TraceDetailStatus({ query }: { query: StoredQuery<unknown> }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (query.hasFailed) return <FailureMessage title={t("traces.detailFailed")} onRetry={query.reload} />;
  if (query.value === undefined) return <LoadingMessage />;
  return (
    <StatusMessage icon="map-marker-path" title={t("traces.notFound")}>
      <Button label={t("traces.openList")} onPress={() => openTab("Traces")} />
    </StatusMessage>
  );
}
