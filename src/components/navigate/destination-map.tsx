import { StyleSheet } from "react-native";
import { Panel } from "@/components/common/panel";
import { FollowingMap } from "@/components/map/following-map";
import { getLineBounds } from "@/domain/geo/bounds";
import { NO_INSETS } from "@/domain/map/camera";
import { createPointFeatures } from "@/domain/map/overlay-features";
import type { Destination } from "@/domain/navigation/destination";
import { useLiveOverlays } from "@/hooks/use-live-overlays";

/** Room for the pin, which stands above its point. */
const MAP_INSETS = { ...NO_INSETS, top: 20 };

/** The position and `destination` together, so that a wrong match shows before the user sets off. */
export function DestinationMap({ destination }: { destination: Destination }) {
  const { overlays, fix } = useLiveOverlays();
  const bounds = getLineBounds(fix ? [fix, destination] : [destination]);
  return (
    <Panel isPadded={false} style={styles.map}>
      <FollowingMap
        target={bounds && { kind: "bounds", bounds }}
        insets={MAP_INSETS}
        overlays={{ ...overlays, destination: createPointFeatures(destination) }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 160, overflow: "hidden" },
});
