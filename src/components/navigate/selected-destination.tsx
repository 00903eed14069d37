import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { routeRequestAtom } from "@/atoms/navigation-atoms";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { SegmentedPicker } from "@/components/common/segmented-picker";
import { SPACING } from "@/constants/layout";
import type { Destination } from "@/domain/navigation/destination";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useGuidanceStart } from "@/hooks/use-guidance-start";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-setting";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { DestinationFigures } from "./destination-figures";
import { DestinationMap } from "./destination-map";
import { DestinationRow } from "./destination-row";
import { LocationBanner } from "./location-banner";
import { NavigateLayout } from "./navigate-layout";
import { StartButtons } from "./start-buttons";
import { StartFailureBanner } from "./start-failure-banner";

const TRAVEL_MODES = ["walk", "drive"] as const;

function DestinationPanel({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const { destinations, navigation } = useRuntime();
  const [travelMode, setTravelMode] = useSetting("travelMode");

  const returnToSearch = () => destinations.selectDestination(null);
  useAndroidBack(returnToSearch, useIsFocused());

  function changeTravelMode(mode: typeof travelMode): void {
    navigation.cancelStart();
    setTravelMode(mode);
  }

  return (
    <Panel isPadded={false}>
      <DestinationRow
        destination={destination}
        testID="selected-destination"
        trailing={
          <View style={styles.closeButton}>
            <IconButton
              icon="close"
              label={t("navigation.destination.change")}
              onPress={returnToSearch}
              testID="change-destination"
            />
          </View>
        }
      />
      <SegmentedPicker
        label={t("navigation.destination.travelMode")}
        options={TRAVEL_MODES.map((value) => ({ value, label: t(`navigation.destination.${value}`) }))}
        value={travelMode}
        onChange={changeTravelMode}
        style={styles.travelMode}
        testID="navigate-mode"
      />
    </Panel>
  );
}

export function SelectedDestination({ destination }: { destination: Destination }) {
  const { destinations, navigation } = useRuntime();
  const { openWhenStarted } = useGuidanceStart();
  const { width, height, hasTwoColumns } = useWindowLayout();
  const isMapBeside = hasTwoColumns && width > height;
  const request = useAtomValue(routeRequestAtom);

  async function startGuidance(start: (destination: Destination) => Promise<boolean>): Promise<void> {
    if (await openWhenStarted(start(destination))) destinations.completeSelection(destination);
  }

  const startRoute = () => void startGuidance(navigation.startRoute);
  const startStraightLine = () => void startGuidance(navigation.startStraightLine);
  const map = <DestinationMap destinations={[destination]} />;
  return (
    <NavigateLayout
      sideMap={isMapBeside ? map : null}
      footer={<StartButtons onStartRoute={startRoute} onStartStraightLine={startStraightLine} />}
    >
      {request.state === "failed" && (
        <StartFailureBanner
          failure={request.failure}
          requiredGrade={request.requiredGrade}
          onRetry={startRoute}
          onStartStraightLine={startStraightLine}
        />
      )}
      <DestinationPanel destination={destination} />
      <LocationBanner />
      {isMapBeside ? <DestinationFigures destination={destination} /> : map}
    </NavigateLayout>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginRight: -SPACING.screen },
  travelMode: { marginHorizontal: SPACING.panel, marginBottom: SPACING.panel },
});
