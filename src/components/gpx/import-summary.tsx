import { sum } from "d3-array";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ImportFailure, ImportResult } from "@/atoms/transfer-atoms";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-formatter";

function FailurePanel({ failure: { fileName, message } }: { failure: ImportFailure }) {
  return (
    <Panel color="errorContainer" role="alert" style={styles.failure}>
      {Boolean(fileName) && (
        <Text variant="captionStrong" color="error" numberOfLines={2}>
          {fileName}
        </Text>
      )}
      <Text>{message}</Text>
    </Panel>
  );
}

/** Why any of an import's files failed, what it added and what it skipped. */
export function ImportSummary({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { formatNumber, formatDistance } = useFormatter();
  const { traces, waypointCount, duplicateCount, failures } = result;
  const [firstTrace] = traces;
  const hasAdditions = traces.length + waypointCount > 0;
  const distanceM = sum(traces, (trace) => trace.distanceM);
  const getCountOptions = (count: number) => ({ count, formattedCount: formatNumber(count) });

  if (!hasAdditions && failures.length === 0) return null;
  return (
    <View style={styles.container}>
      {failures.map((failure, index) => (
        <FailurePanel key={index} failure={failure} />
      ))}
      {hasAdditions && failures.length > 0 && <SectionLabel>{t("gpx.result.added")}</SectionLabel>}
      {hasAdditions && (
        <Panel color="background" isPadded={false}>
          {firstTrace && (
            <ListRow
              icon="map-marker-path"
              title={traces.length === 1 ? firstTrace.name : t("gpx.result.traces", getCountOptions(traces.length))}
              subtitle={formatDistance(distanceM).text}
            />
          )}
          {waypointCount > 0 && (
            <ListRow icon="flag-outline" title={t("gpx.result.waypoints", getCountOptions(waypointCount))} />
          )}
        </Panel>
      )}
      {duplicateCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t("gpx.result.duplicates", getCountOptions(duplicateCount))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  failure: { gap: SPACING.tight },
});
