import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/button";
import { StackHeader } from "@/components/common/screen-header";
import { LiveMapPanel } from "@/components/map/live-map-panel";
import { SideMapScreen } from "@/components/map/side-map-screen";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useMarkPosition } from "@/hooks/use-mark-position";
import { useWaypointList } from "@/hooks/use-waypoint-list";
import { DeleteWaypointsButton } from "./delete-waypoints-button";
import { WaypointList } from "./waypoint-list";

export function WaypointsScreen() {
  const { t } = useTranslation();
  const markPosition = useMarkPosition();
  const [searchText, setSearchText] = useState("");
  const list = useWaypointList(searchText.trim());
  useLocationUpdates();

  const deleteButton = list.value && list.value.items.length > 0 && (
    <DeleteWaypointsButton searchText={list.value.searchText} onDelete={() => setSearchText("")} />
  );
  return (
    <SideMapScreen
      testID="waypoints-screen"
      sideMap={<LiveMapPanel />}
      isScrollable={false}
      header={<StackHeader title={t("trek.waypoints.title")} actions={deleteButton} />}
      footer={
        <Button
          isLarge
          variant={list.hasFailed ? "secondary" : "primary"}
          label={t("trek.waypoints.mark")}
          icon="flag-plus-outline"
          onPress={markPosition}
          testID="waypoints-mark"
        />
      }
    >
      <WaypointList list={list} searchText={searchText} onChangeSearchText={setSearchText} />
    </SideMapScreen>
  );
}
