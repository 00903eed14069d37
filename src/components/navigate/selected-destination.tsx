import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { routeRequestAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { SegmentedPicker } from "@/components/common/segmented-picker";
import { SPACING } from "@/constants/layout";
import type { Destination } from "@/domain/navigation/destination";
import { settingsSchema } from "@/domain/settings/settings";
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
import { ServerUseDialog } from "./server-use-dialog";
import { StartButtons } from "./start-buttons";
import { StartFailureBanner } from "./start-failure-banner";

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
        closeButton={{
          label: t("navigation.destination.change"),
          onPress: returnToSearch,
          testID: "change-destination",
        }}
      />
      <View style={styles.travelMode}>
        <SegmentedPicker
          label={t("settings.travelMode.title")}
          options={settingsSchema.shape.travelMode.options.map((value) => ({
            value,
            label: t(`settings.travelMode.${value}`),
          }))}
          value={travelMode}
          onChange={changeTravelMode}
          testID="navigate-mode"
        />
      </View>
    </Panel>
  );
}

export function SelectedDestination({ destination }: { destination: Destination }) {
  const { destinations, navigation } = useRuntime();
  const { openWhenStarted } = useGuidanceStart();
  const { isLandscape, hasTwoColumns } = useWindowLayout();
  const isMapBeside = hasTwoColumns && isLandscape;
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
      {request.state === "confirmingServerUse" && (
        <ServerUseDialog onAnswer={request.onAnswer} onDismiss={navigation.cancelStart} />
      )}
    </NavigateLayout>
  );
}

const styles = StyleSheet.create({
  travelMode: { paddingHorizontal: SPACING.panel, paddingBottom: SPACING.panel },
});
