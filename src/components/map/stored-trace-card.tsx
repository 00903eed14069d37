import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Trace } from "@/domain/traces/trace";
import { useFormatter } from "@/hooks/use-formatter";
import { useRuntime } from "@/hooks/use-runtime";

export function StoredTraceCard({ trace, onChange }: { trace: Trace; onChange: () => void }) {
  const { t } = useTranslation();
  const { map } = useRuntime();
  const { formatDistance, formatAltitude } = useFormatter();
  return (
    <Panel isFloating isPadded={false} testID="map-stored-trace" style={styles.card}>
      <View style={styles.text}>
        <Text variant="subtitle" numberOfLines={2}>
          {trace.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t("map.storedTrace.summary", {
            distance: formatDistance(trace.distanceM, 1).text,
            ascent: formatAltitude(trace.ascentM).text,
          })}
        </Text>
      </View>
      <IconButton
        icon="swap-horizontal"
        label={t("map.storedTrace.change")}
        onPress={onChange}
        testID="map-change-trace"
      />
      <IconButton
        icon="close"
        label={t("map.storedTrace.hide")}
        onPress={() => map.showStoredTrace(null)}
        testID="map-hide-trace"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.panel, paddingRight: SPACING.tight },
  text: { flex: 1, paddingVertical: SPACING.screen },
});
