import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { lastKnownFixAtom } from "@/atoms/location-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { IconName } from "@/components/common/icon";
import { ListRow, type ListRowProps } from "@/components/common/list-row";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { getDistanceM } from "@/domain/geo/coordinates";
import type { Destination } from "@/domain/navigation/destination";
import type { PlaceKind } from "@/domain/places/place";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useWindowLayout } from "@/hooks/use-window-layout";

const ICONS: Record<Destination["source"] | PlaceKind, IconName> = {
  map: "map-marker-outline",
  address: "home-city-outline",
  contact: "account-outline",
  waypoint: "flag-outline",
  coordinates: "crosshairs-gps",
  place: "map-marker-outline",
  trace: "map-marker-path",
  settlement: "city-variant-outline",
  peak: "image-filter-hdr",
  hut: "home-roof",
  water: "waves",
  street: "road-variant",
  poi: "map-marker-star-outline",
};

function useDestinationDetail(destination: Destination): string | undefined {
  const { t } = useTranslation();
  const { coordinateFormat } = useAtomValue(settingsAtom);
  const { detail, placeKind, source } = destination;
  if (detail) return detail;
  if (placeKind) return t(`navigation.placeKinds.${placeKind}`);
  if (source === "coordinates") return t("navigation.coordinates");
  return source === "address" ? undefined : formatCoordinates(destination, coordinateFormat).text;
}

interface Props extends Pick<ListRowProps, "onPress" | "closeButton"> {
  destination: Destination;
  testID: string;
}

/** A destination's name, kind and straight-line distance. */
export function DestinationRow({ destination, ...rowProps }: Props) {
  const { formatRoundedDistance } = useFormatter();
  const { hasLargeText } = useWindowLayout();
  const fix = useLiveValue(lastKnownFixAtom);
  const subtitle = useDestinationDetail(destination);
  const distance = fix ? formatRoundedDistance(getDistanceM(fix, destination)).text : undefined;
  // A distance column beside a close button, or an icon beside large text, would break a long name in mid-word.
  const hasDistanceColumn = !rowProps.closeButton;
  return (
    <ListRow
      icon={hasLargeText ? undefined : ICONS[destination.placeKind ?? destination.source]}
      title={destination.label}
      subtitle={hasDistanceColumn ? subtitle : [distance, subtitle].filter(Boolean).join(" · ")}
      detail={hasDistanceColumn ? distance : undefined}
      {...rowProps}
    />
  );
}
