import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { type DestinationSearch, destinationSearchAtom } from "@/atoms/destination-atoms";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { ProgressStatus } from "@/components/common/progress-status";
import { TextField } from "@/components/common/text-field";
import type { Coordinates } from "@/domain/geo/coordinates";
import { findPressedPin } from "@/domain/map/pressed-pin";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ContactAddressSheet } from "./contact-address-sheet";
import { DestinationList } from "./destination-list";
import { DestinationMap } from "./destination-map";
import { NavigateLayout } from "./navigate-layout";
import { RecentDestinations } from "./recent-destinations";
import { SearchFailureBanner } from "./search-failure-banner";
import { SourceButtons } from "./source-buttons";
import { TraceOptions } from "./trace-options";

function SearchResults({ search, onSubmit }: { search: DestinationSearch; onSubmit: () => void }) {
  const { t } = useTranslation();
  const { state, text, matches } = search;
  return (
    <>
      {state === "typing" && matches[0]?.source !== "coordinates" && (
        <Panel isPadded={false}>
          <ListRow
            icon="magnify"
            title={t("navigation.search.submit", { text: text.trim() })}
            onPress={onSubmit}
            testID="submit-search"
          />
        </Panel>
      )}
      {state === "searching" && (
        <Panel>
          <ProgressStatus status={t("navigation.search.searching")} fraction={null} />
        </Panel>
      )}
      {matches.length > 0 && <DestinationList items={matches} testID="match" />}
      {state === "finished" && matches.length === 0 && <SourceButtons />}
    </>
  );
}

export function DestinationChooser() {
  const { t } = useTranslation();
  const { destinations } = useRuntime();
  const { hasLargeText } = useWindowLayout();
  const search = useAtomValue(destinationSearchAtom);
  useAndroidBack(() => void destinations.changeSearchText(""), useIsFocused() && search.text !== "");

  function submitSearch(): void {
    Keyboard.dismiss();
    void destinations.submitSearch(search.text);
  }

  function selectMapPoint(point: Coordinates, zoom: number): void {
    const pressedMatch = findPressedPin(search.matches, point, zoom);
    destinations.selectDestination(pressedMatch ?? { ...point, label: t("map.pin.title"), source: "map" });
  }

  return (
    <NavigateLayout sideMap={<DestinationMap destinations={search.matches} onPress={selectMapPoint} />}>
      <TextField
        isSearch
        label={t(hasLargeText ? "navigation.search.shortLabel" : "navigation.search.label")}
        value={search.text}
        onChangeText={(text) => void destinations.changeSearchText(text)}
        onSubmitEditing={submitSearch}
        errorText={search.coordinateError && t(`trek.coordinateErrors.${search.coordinateError}`)}
        autoCorrect={false}
        testID="destination-search"
      />
      {search.failure && <SearchFailureBanner failure={search.failure} searchText={search.text} />}
      {search.text.trim() === "" ? (
        <>
          <SourceButtons />
          <TraceOptions />
          <RecentDestinations />
        </>
      ) : (
        <SearchResults search={search} onSubmit={submitSearch} />
      )}
      <ContactAddressSheet />
    </NavigateLayout>
  );
}
