import { useTranslation } from "react-i18next";
import { Banner } from "@/components/common/banner";
import { Button } from "@/components/common/button";
import { Panel } from "@/components/common/panel";
import { ProgressStatus } from "@/components/common/progress-status";
import { Text } from "@/components/common/text";
import type { RegionImport } from "@/domain/regions/region-transfer";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";

export function ImportCard({ regionImport }: { regionImport: RegionImport }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const { describeFailure } = useRegionFormatter();
  const { fileName } = regionImport;
  const cancelImport = () => void regions.cancelImport();

  if (regionImport.status === "failed") {
    const reason = describeFailure(regionImport.failure);
    return (
      <Banner
        tone="error"
        icon="file-alert-outline"
        message={
          fileName ? t("regions.import.failed", { fileName, reason }) : t("regions.import.failedUnnamed", { reason })
        }
        onDismiss={cancelImport}
        testID="region-import-failure"
      />
    );
  }
  return (
    <Panel testID="region-import">
      <Text variant="subtitle" numberOfLines={2}>
        {fileName || t("regions.import.unnamedFile")}
      </Text>
      <ProgressStatus
        status={t(`regions.import.${regionImport.status}`)}
        fraction={regionImport.fraction}
        detail={t("regions.keepOpen")}
      />
      <Button
        variant="secondary"
        label={t("regions.import.cancel")}
        onPress={cancelImport}
        testID="cancel-region-import"
      />
    </Panel>
  );
}
