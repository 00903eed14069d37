import { useTranslation } from "react-i18next";
import { liveFixAtom } from "@/atoms/location-atoms";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { getCompassPoint } from "@/domain/units/units";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import { getWaypointKind } from "@/domain/waypoints/waypoint-symbols";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { WAYPOINT_ICONS } from "./waypoint-icons";

const MAX_NOTE_PREVIEW_LENGTH = 60;

export function WaypointRow({ waypoint }: { waypoint: Waypoint }) {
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
