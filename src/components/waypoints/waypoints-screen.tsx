import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/button";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useRuntime } from "@/hooks/use-runtime";
import { WaypointList } from "./waypoint-list";

export function WaypointsScreen() {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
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
      <WaypointList />
    </Screen>
  );
}
