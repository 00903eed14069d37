import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { Text } from "@/components/common/text";
import { MapPanel } from "@/components/map/map-panel";
import { TraceMap } from "@/components/map/trace-map";
import { SPACING } from "@/constants/layout";
import { listProfileQuantities } from "@/domain/traces/profile";
import type { TraceDetail } from "@/domain/traces/summary";
import { type Endpoints, getSeqRange } from "@/domain/traces/trace";
import { moveTrimHandle, sliceSegments, type TrimHandle } from "@/domain/traces/trim";
import { useTraceEndpoints } from "@/hooks/use-trace-endpoints";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { TrimButton } from "./trim-button";
import { TrimHandleRow } from "./trim-handle-row";
import { TrimTimeline } from "./trim-timeline";
import { TrimTotalsPanel } from "./trim-totals-panel";

/** The controls stand below the map wherever both fit, because a wider timeline gives a finer cut. */
const STACKED_MIN_HEIGHT = 640;

/** Leaves room for the totals on the smallest phone. */
const MAP_MIN_HEIGHT = 110;

interface Props {
  detail: TraceDetail;
  endpoints: Endpoints;
}

export function TrimEditor({ detail: { trace, segments, profile }, endpoints }: Props) {
  const { t } = useTranslation();
  const { height, hasTwoColumns } = useWindowLayout();
  const fullRange = getSeqRange(endpoints);
  const [keptRange, setKeptRange] = useState(fullRange);
  // The handles follow the finger at once, and the preview as soon as their points have been looked up.
  const kept = useTraceEndpoints(trace.id, keptRange).value ?? endpoints;

  const isUnchanged = kept.firstPoint.seq === fullRange.firstSeq && kept.lastPoint.seq === fullRange.lastSeq;
  const quantities = listProfileQuantities(profile);
  // Speed shows best where a walk turned into a ride.
  const quantity = quantities.includes("speedMps") ? "speedMps" : quantities[0];
  const isSideBySide = hasTwoColumns && height < STACKED_MIN_HEIGHT;

  function moveHandle(handle: TrimHandle, seq: number) {
    setKeptRange((range) => moveTrimHandle(range, handle, seq, fullRange));
  }

  const totalsPanel = <TrimTotalsPanel trace={trace} keptEndpoints={kept} />;
  const footer = (
    <View style={hasTwoColumns && styles.footerRow}>
      {hasTwoColumns && <View style={styles.column}>{totalsPanel}</View>}
      <View style={hasTwoColumns && styles.column}>
        <TrimButton trace={trace} keptEndpoints={kept} isDisabled={isUnchanged} />
      </View>
    </View>
  );
  return (
    <Screen isFullWidth header={<StackHeader title={t("traces.trim.title")} />} footer={footer} testID="trim-screen">
      <View style={[styles.layout, isSideBySide && styles.columns]}>
        <View style={isSideBySide ? styles.column : styles.map}>
          <MapPanel minHeight={MAP_MIN_HEIGHT}>
            <TraceMap
              segments={sliceSegments(segments, kept.firstPoint, kept.lastPoint)}
              dimmedSegments={[
                ...sliceSegments(segments, endpoints.firstPoint, kept.firstPoint),
                ...sliceSegments(segments, kept.lastPoint, endpoints.lastPoint),
              ]}
            />
          </MapPanel>
        </View>
        <View style={[styles.controls, isSideBySide && styles.column]}>
          <Panel style={styles.timelinePanel}>
            <View style={styles.timelineHeader}>
              <Text variant="label" color="secondaryText">
                {quantity ? t(`traces.profile.${quantity}`) : t("traces.detailTitle")}
              </Text>
              <Text variant="caption" color="secondaryText">
                {t("traces.trim.hint")}
              </Text>
            </View>
            <TrimTimeline
              samples={profile}
              quantity={quantity}
              fullRange={fullRange}
              keptRange={keptRange}
              onMoveHandle={moveHandle}
            />
            <View style={hasTwoColumns && !isSideBySide && styles.handleColumns}>
              <TrimHandleRow
                name="start"
                timeMs={kept.firstPoint.ts}
                distanceM={kept.firstPoint.distanceM - endpoints.firstPoint.distanceM}
                pointCount={trace.pointCount}
                onMove={(seqOffset) => moveHandle("firstSeq", keptRange.firstSeq + seqOffset)}
              />
              <TrimHandleRow
                name="end"
                timeMs={kept.lastPoint.ts}
                distanceM={kept.lastPoint.distanceM - endpoints.firstPoint.distanceM}
                pointCount={trace.pointCount}
                onMove={(seqOffset) => moveHandle("lastSeq", keptRange.lastSeq + seqOffset)}
              />
            </View>
          </Panel>
          {!hasTwoColumns && totalsPanel}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, gap: SPACING.gap },
  columns: { flexDirection: "row" },
  column: { flexGrow: 1, flexBasis: 0 },
  map: { flexGrow: 1 },
  handleColumns: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  footerRow: { flexDirection: "row", gap: SPACING.gap },
  controls: { gap: SPACING.gap },
  timelinePanel: { flexGrow: 1, paddingBottom: SPACING.gap },
  timelineHeader: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});
