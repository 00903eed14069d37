import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { settingsAtom } from "@/atoms/settings-atoms";
import { Button } from "@/components/common/button";
import { Panel } from "@/components/common/panel";
import { TraceMap } from "@/components/map/trace-map";
import { FollowTraceButton } from "@/components/navigate/follow-trace-button";
import { SPACING } from "@/constants/layout";
import type { ProfileSample } from "@/domain/traces/profile";
import { SPLIT_UNITS } from "@/domain/traces/splits";
import type { TraceDetail } from "@/domain/traces/summary";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ProfilePanel } from "./profile-panel";
import { SplitsPanel } from "./splits-panel";
import { TraceStatisticsPanel } from "./trace-statistics-panel";

const MAP_HEIGHT_FRACTION = 0.3;
const MAP_MIN_HEIGHT = 170;

/** The window heights, at normal text size, below which buttons scroll with the content instead of covering it. */
const PINNED_MIN_HEIGHT = { primary: 400, secondary: 700 };

function SecondaryButtons({ traceId }: { traceId: string }) {
  const { t } = useTranslation();
  const { gpx, map } = useRuntime();
  const openTab = useOpenTab();

  function showOnMap() {
    map.showStoredTrace(traceId);
    openTab("Map");
  }

  return (
    <View style={styles.buttonRow}>
      <Button
        label={t("traces.showOnMap")}
        icon="map-outline"
        variant="secondary"
        onPress={showOnMap}
        style={styles.button}
        testID="show-trace-on-map"
      />
      <Button
        label={t("traces.exportGpx")}
        icon="export-variant"
        variant="secondary"
        onPress={() => void gpx.exportTrace(traceId)}
        style={styles.button}
        testID="export-gpx"
      />
    </View>
  );
}

export function TraceDetailContent({ detail: { trace, segments, profile, splits } }: { detail: TraceDetail }) {
  const { speedUnit } = useAtomValue(settingsAtom);
  const { height, fontScale } = useWindowLayout();
  const [touchedSample, setTouchedSample] = useState<ProfileSample | null>(null);

  // The sample may belong to the previously selected trace, or to a part that has since been trimmed.
  const cursor = touchedSample && profile.includes(touchedSample) ? touchedSample : null;
  const isPrimaryPinned = height / fontScale >= PINNED_MIN_HEIGHT.primary;
  const isSecondaryPinned = height / fontScale >= PINNED_MIN_HEIGHT.secondary;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content} testID="trace-detail">
        <Panel
          isPadded={false}
          style={[styles.map, { minHeight: Math.max(height * MAP_HEIGHT_FRACTION, MAP_MIN_HEIGHT) }]}
        >
          <TraceMap segments={segments} cursor={cursor} />
        </Panel>
        <ProfilePanel samples={profile} cursor={cursor} onCursorChange={setTouchedSample} />
        <TraceStatisticsPanel trace={trace} />
        {!isSecondaryPinned && <SecondaryButtons traceId={trace.id} />}
        {!isPrimaryPinned && <FollowTraceButton traceId={trace.id} />}
        <SplitsPanel key={trace.id} trace={trace} splits={splits[SPLIT_UNITS[speedUnit]]} />
      </ScrollView>
      {isPrimaryPinned && (
        <View style={styles.footer}>
          {isSecondaryPinned && <SecondaryButtons traceId={trace.id} />}
          <FollowTraceButton traceId={trace.id} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  map: { flexGrow: 1, overflow: "hidden" },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
  buttonRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  button: { flexGrow: 1, minWidth: "40%" },
});
