import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { languageAtom } from "@/atoms/device-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { createMapStyle, type MapStyleOptions } from "@/domain/map/style/map-style";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useRuntime } from "@/hooks/use-runtime";
import type { MapViewProps } from "@/ports/map-renderer";

type Props = Omit<MapViewProps, "mapStyle"> & Pick<MapStyleOptions, "assets" | "detailSources">;

/** The renderer's view, in the user's theme, language and altitude unit. */
export function StyledMapView({ assets, detailSources, ...viewProps }: Props) {
  const { MapView } = useRuntime().map;
  const theme = useAppTheme().scheme;
  const language = useAtomValue(languageAtom);
  const { altitudeUnit } = useAtomValue(settingsAtom);
  // A new identity reloads the map.
  const mapStyle = useMemo(
    () => createMapStyle({ assets, theme, language, altitudeUnit, detailSources }),
    [assets, theme, language, altitudeUnit, detailSources],
  );
  return <MapView {...viewProps} mapStyle={mapStyle} />;
}
