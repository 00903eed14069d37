import { sort } from "d3-array";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { lastKnownFixAtom, liveFixAtom } from "@/atoms/location-atoms";
import { waypointsAtom } from "@/atoms/waypoint-atoms";
import { Button } from "@/components/common/button";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { StatusMessage } from "@/components/common/status-message";
import { SPACING } from "@/constants/layout";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { getCompassPoint } from "@/domain/units/units";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import { getWaypointKind } from "@/domain/waypoints/waypoint-symbols";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useRuntime } from "@/hooks/use-runtime";
import { WAYPOINT_ICONS } from "./waypoint-icons";

/** Sorting at every fix would let rows swap under the user's finger. */
const RESORT_DISTANCE_M = 50;
const MAX_NOTE_PREVIEW_LENGTH = 60;

function useSortOrigin(): Coordinates | null {
  const fix = useLiveValue(lastKnownFixAtom);
  const [origin, setOrigin] = useState(fix);
  if (fix && (!origin || getDistanceM(origin, fix) > RESORT_DISTANCE_M)) setOrigin(fix);
  return origin;
}

function WaypointRow({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
  const { formatRoundedDistance } = useFormatter();
  const fix = useLiveValue(liveFixAtom);
  const kind = getWaypointKind(waypoint.symbol);
  const hasShortNote = waypoint.note !== "" && waypoint.note.length <= MAX_NOTE_PREVIEW_LENGTH;
  return (
    <Panel isPadded={false}>
      <ListRow
        icon={WAYPOINT_ICONS[kind]}
        title={waypoint.name}
        subtitle={hasShortNote ? waypoint.note : t(`trek.waypoints.symbols.${kind}`)}
        detail={
          fix
            ? `${formatRoundedDistance(getDistanceM(fix, waypoint)).text} ${getCompassPoint(getBearingDeg(fix, waypoint))}`
            : undefined
        }
        onPress={() => waypoints.openWaypoint(waypoint.id)}
        testID="waypoint-row"
      />
    </Panel>
  );
}

function WaypointList({ origin }: { origin: Coordinates | null }) {
  const { t } = useTranslation();
  const waypoints = useAtomValue(waypointsAtom);
  return (
    <FlatList
      data={origin ? sort(waypoints, (waypoint) => getDistanceM(origin, waypoint)) : waypoints}
      renderItem={({ item }) => <WaypointRow waypoint={item} />}
      ListEmptyComponent={
        <StatusMessage
          icon="flag-outline"
          title={t("trek.waypoints.emptyTitle")}
          message={t("trek.waypoints.emptyMessage")}
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

export function WaypointsScreen() {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
  const origin = useSortOrigin();
  useLocationUpdates();
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t("trek.waypoints.title")} />}
      footer={
        <Button
          isLarge
          label={t("trek.waypoints.mark")}
          icon="flag-plus-outline"
          onPress={() => void waypoints.markCurrentPosition()}
          testID="waypoints-mark"
        />
      }
    >
      <WaypointList origin={origin} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tight },
});
