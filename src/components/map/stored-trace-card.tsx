import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { TraceFigures } from "@/components/traces/trace-figures";
import { SPACING } from "@/constants/layout";
import type { Trace } from "@/domain/traces/trace";
import { useRuntime } from "@/hooks/use-runtime";

export function StoredTraceCard({ trace, onChange }: { trace: Trace; onChange: () => void }) {
  const { t } = useTranslation();
  const { map } = useRuntime();
  const navigation = useNavigation();
  return (
    <Panel isFloating isPadded={false} testID="map-stored-trace" style={styles.card}>
      <Touchable
        accessibilityHint={t("map.storedTrace.open")}
        onPress={() => navigation.navigate("TraceDetail", { traceId: trace.id })}
        testID="map-open-trace"
        style={styles.text}
      >
        <Text variant="subtitle" numberOfLines={2}>
          {trace.name}
        </Text>
        <TraceFigures trace={trace} />
      </Touchable>
      <IconButton
        icon="format-list-bulleted"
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
