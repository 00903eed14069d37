import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { liveFixAtom } from "@/atoms/location-atoms";
import type { ButtonProps } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { toWaypointDestination } from "@/domain/navigation/destination-matches";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-setting";

/** About 300 m of latitude. */
const MAP_MARGIN_DEG = 0.003;

export function WaypointSheet({ waypoint, onClose }: { waypoint: Waypoint; onClose: () => void }) {
  const { t } = useTranslation();
  const { waypoints, destinations, map } = useRuntime();
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const fix = useLiveValue(liveFixAtom);
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  const [coordinateFormat] = useSetting("coordinateFormat");
  const { id, name, note, lat, lon, altM } = waypoint;

  function navigateToWaypoint() {
    onClose();
    destinations.selectDestination(toWaypointDestination(waypoint));
    openTab("Navigate");
  }

  function showOnMap() {
    onClose();
    map.showBounds([lon - MAP_MARGIN_DEG, lat - MAP_MARGIN_DEG, lon + MAP_MARGIN_DEG, lat + MAP_MARGIN_DEG]);
    openTab("Map");
  }

  const navigateButton: ButtonProps = {
    label: t("trek.waypoints.navigate"),
    icon: "navigation-variant",
    isLarge: true,
    onPress: navigateToWaypoint,
    testID: "waypoint-navigate",
  };
  return (
    <Sheet title={name} onClose={onClose} testID="waypoint-sheet">
      {note !== "" && <Text selectable>{note}</Text>}
      <Text selectable isTabular color="secondaryText">
        {formatCoordinates(waypoint, coordinateFormat).text}
      </Text>
      <MetricGrid columnCount={3}>
        <Metric
          label={t("trek.waypoints.distance")}
          measurement={formatter.formatRoundedDistance(fix && getDistanceM(fix, waypoint))}
        />
        <Metric
          label={t("trek.waypoints.bearing")}
          measurement={formatter.formatCourse(fix && getBearingDeg(fix, waypoint))}
        />
        <Metric label={t("dashboard.metrics.altitude")} measurement={formatter.formatAltitude(altM)} />
      </MetricGrid>
      <ButtonRow
        buttons={[
          {
            label: t("trek.waypoints.edit"),
            icon: "pencil-outline",
            variant: "secondary",
            onPress: () => waypoints.openWaypoint(id, "editor"),
            testID: "waypoint-edit",
          },
          {
            label: t("common.delete"),
            icon: "trash-can-outline",
            variant: "destructiveSecondary",
            onPress: () => waypoints.openWaypoint(id, "deletion"),
            testID: "waypoint-delete",
          },
          {
            label: t("trek.waypoints.showOnMap"),
            icon: "map-outline",
            variant: "secondary",
            onPress: showOnMap,
            testID: "waypoint-show",
          },
          ...(isNavigationSupported ? [navigateButton] : []),
        ]}
      />
    </Sheet>
  );
}
