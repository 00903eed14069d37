import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasActiveTraceAtom } from "@/atoms/trip-atoms";
import { ListPanel } from "@/components/common/list-panel";
import { ListRow } from "@/components/common/list-row";
import { SectionLabel } from "@/components/common/section-label";
import { TracePickerSheet } from "@/components/traces/trace-picker-sheet";
import { useGuidanceStart } from "@/hooks/use-guidance-start";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { TraceDirectionSheet } from "./trace-direction-sheet";

function BackToStartRow() {
  const { t } = useTranslation();
  const { navigation } = useRuntime();
  const { isStarting, openWhenStarted } = useGuidanceStart();
  const hasActiveTrace = useLiveValue(hasActiveTraceAtom);
  const rowProps = { icon: "undo-variant", title: t("navigation.trace.backToStart"), testID: "back-to-start" } as const;

  if (!hasActiveTrace)
    return <ListRow {...rowProps} isDimmed subtitle={t("navigation.trace.backToStartUnavailable")} />;
  if (isStarting) {
    const cancelButton = { label: t("common.cancel"), onPress: navigation.cancelStart };
    return <ListRow {...rowProps} subtitle={t("navigation.trace.loading")} closeButton={cancelButton} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t("navigation.trace.backToStartDetail")}
      onPress={() => void openWhenStarted(navigation.retraceToStart())}
    />
  );
}

export function TraceOptions() {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedTraceId, setPickedTraceId] = useState<string | null>(null);
  return (
    <>
      <SectionLabel>{t("navigation.trace.section")}</SectionLabel>
      <ListPanel>
        <BackToStartRow />
        <ListRow
          icon="map-marker-path"
          title={t("navigation.trace.follow")}
          subtitle={t("navigation.trace.followDetail")}
          onPress={() => setIsPickerOpen(true)}
          testID="pick-trace"
        />
      </ListPanel>
      {isPickerOpen && (
        <TracePickerSheet
          title={t("navigation.trace.follow")}
          onPick={setPickedTraceId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {pickedTraceId !== null && <TraceDirectionSheet traceId={pickedTraceId} onClose={() => setPickedTraceId(null)} />}
    </>
  );
}
