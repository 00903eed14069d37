import { useTranslation } from "react-i18next";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Panel } from "@/components/common/panel";
import type { Endpoints, Trace } from "@/domain/traces/trace";
import { getTrimmedTotals } from "@/domain/traces/trim";
import { useFormatter } from "@/hooks/use-formatter";

export function TrimTotalsPanel({ trace, keptEndpoints }: { trace: Trace; keptEndpoints: Endpoints }) {
  const { t } = useTranslation();
  const { formatAltitude, formatDistance, formatDuration } = useFormatter();
  const totals = getTrimmedTotals(trace, keptEndpoints);
  return (
    <Panel color="primaryContainer">
      <MetricGrid columnCount={3}>
        <Metric
          label={t("traces.statistics.distance")}
          measurement={formatDistance(totals.distanceM)}
          testID="trimmed-distance"
        />
        <Metric
          label={t("traces.statistics.duration")}
          measurement={formatDuration(totals.durationMs)}
          testID="trimmed-duration"
        />
        <Metric
          label={t("traces.statistics.ascent")}
          measurement={formatAltitude(trace.altMaxM === null ? null : totals.ascentM)}
        />
      </MetricGrid>
    </Panel>
  );
}
