import { useTranslation } from "react-i18next";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Panel } from "@/components/common/panel";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { createMeasurement } from "@/i18n/formatter";

interface Props {
  regionCount: number;
  usedBytes: number;
  availableBytes: number;
}

export function StoragePanel({ regionCount, usedBytes, availableBytes }: Props) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useRegionFormatter();
  const mapCount = createMeasurement(formatNumber(regionCount));
  return (
    <Panel color="primaryContainer">
      <MetricGrid columnCount={3}>
        <Metric size="medium" label={t("regions.summary.maps")} measurement={mapCount} />
        <Metric size="medium" label={t("regions.summary.used")} measurement={formatBytes(usedBytes)} />
        <Metric
          size="medium"
          label={t("regions.summary.available")}
          measurement={formatBytes(availableBytes)}
          testID="available-storage"
        />
      </MetricGrid>
    </Panel>
  );
}
