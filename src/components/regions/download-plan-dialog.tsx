import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/dialog";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { TextField } from "@/components/common/text-field";
import { MAX_DOWNLOAD_TILE_COUNT } from "@/domain/regions/region-limits";
import type { DownloadPlan } from "@/domain/regions/region-transfer";
import { findNameError, MAX_NAME_LENGTH } from "@/domain/text/name";
import { useFormatter } from "@/hooks/use-formatter";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";
import { logError } from "@/utils/log-error";
import { RegionCapability } from "./region-capability";

interface Props {
  plan: DownloadPlan;
  onStarted: (regionId: string) => void;
  onClose: () => void;
}

export function DownloadPlanDialog({ plan, onStarted, onClose }: Props) {
  const { t } = useTranslation();
  const { regions, clock } = useRuntime();
  const { formatDate, formatNumber } = useFormatter();
  const { formatBytes, formatExtent } = useRegionFormatter();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [status, setStatus] = useState<"editing" | "starting" | "failed">("editing");

  const name =
    typedName ?? plan.suggestedName ?? t("regions.download.defaultName", { date: formatDate(clock.getTimeMs()) });
  const nameError = findNameError(name);

  function startDownload() {
    if (nameError || status === "starting") return;
    setStatus("starting");
    regions.startDownload(plan, name).then(onStarted, (error: unknown) => {
      logError(error);
      setStatus("failed");
    });
  }

  return (
    <Dialog
      title={t("regions.download.title")}
      onDismiss={typedName === null ? onClose : undefined}
      errorText={status === "failed" ? t("common.saveFailed") : null}
      testID="download-plan"
      actions={[
        { label: t("common.cancel"), variant: "secondary", onPress: onClose, testID: "dialog-cancel" },
        {
          label: t("regions.download.start"),
          isDisabled: nameError !== null,
          isLoading: status === "starting",
          onPress: startDownload,
          testID: "start-download",
        },
      ]}
    >
      <Panel color="background">
        <MetricGrid columnCount={2}>
          <Metric
            label={t("regions.download.estimatedSize")}
            measurement={formatBytes(plan.estimatedBytes)}
            testID="download-size"
          />
          <Metric label={t("regions.download.area")} measurement={formatExtent(plan.region.bounds)} />
        </MetricGrid>
        <Text variant="caption" color="secondaryText">
          {t("regions.download.tileLimit", {
            tileCount: formatNumber(plan.tileCount),
            maxTileCount: formatNumber(MAX_DOWNLOAD_TILE_COUNT),
          })}
        </Text>
      </Panel>
      <RegionCapability region={plan.region} />
      <TextField
        selectTextOnFocus
        label={t("common.name")}
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={startDownload}
        errorText={nameError ? t(`common.${nameError}`, { maxLength: MAX_NAME_LENGTH }) : null}
        testID="name-input"
      />
    </Dialog>
  );
}
