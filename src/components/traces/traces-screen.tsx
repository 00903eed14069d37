import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { TabHeader } from "@/components/common/screen-header";
import { Text } from "@/components/common/text";
import { SIDE_COLUMN_WIDTH, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useRuntime } from "@/hooks/use-runtime";
import { useTraceList } from "@/hooks/use-trace-list";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ExportAllButton } from "./export-all-button";
import { TraceDetailPane } from "./trace-detail-pane";
import { TraceList } from "./trace-list";

export function TracesScreen() {
  const { t } = useTranslation();
  const { gpx } = useRuntime();
  const navigation = useNavigation();
  const { hasTwoColumns } = useWindowLayout();
  const list = useTraceList();
  const [openedTraceId, setOpenedTraceId] = useState<string | null>(null);

  const items = list.value?.items ?? [];
  const hasDetailPane = hasTwoColumns && (list.value?.totals.traceCount ?? 0) > 0;
  const selectedTrace = hasDetailPane ? (items.find(({ id }) => id === openedTraceId) ?? items[0]) : undefined;

  function openTrace(traceId: string) {
    setOpenedTraceId(traceId);
    if (!hasDetailPane) navigation.navigate("TraceDetail", { traceId });
  }

  return (
    <Screen header={null} isScrollable={false} isFullWidth={hasTwoColumns} testID="traces-screen">
      <View style={styles.columns}>
        <View style={[styles.column, hasDetailPane && styles.sideColumn]}>
          <TabHeader
            title={t("common.tabs.Traces")}
            actions={
              <>
                <IconButton
                  icon="tray-arrow-down"
                  label={t("traces.import")}
                  onPress={() => void gpx.importPickedFiles()}
                  testID="import-gpx"
                />
                <ExportAllButton />
              </>
            }
          />
          <TraceList list={list} selectedTraceId={selectedTrace?.id} onOpenTrace={openTrace} />
        </View>
        {selectedTrace && <TraceDetailPane traceId={selectedTrace.id} />}
        {hasDetailPane && !selectedTrace && (
          <Panel style={styles.emptyPane}>
            <Icon name="map-marker-path" size={36} color="secondaryText" />
            <Text color="secondaryText">{t("traces.noSelection")}</Text>
          </Panel>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  column: { width: "100%" },
  sideColumn: { width: "46%", maxWidth: SIDE_COLUMN_WIDTH },
  emptyPane: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginTop: TOUCH_TARGET_SIZE,
    marginRight: SPACING.screen,
    marginBottom: SPACING.gap,
  },
});
