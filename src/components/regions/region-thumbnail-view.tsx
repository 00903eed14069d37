import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Image, Path } from "react-native-svg";
import { IconTile } from "@/components/common/icon-tile";
import { RADIUS } from "@/constants/layout";
import { MAP_COLORS } from "@/domain/map/style/map-colors";
import type { Region } from "@/domain/regions/region";
import { type RegionThumbnail, THUMBNAIL_UNITS } from "@/domain/regions/region-thumbnail";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useRuntime } from "@/hooks/use-runtime";
import { logError } from "@/utils/log-error";

/** Hides the antialiased seam between adjacent images. */
const IMAGE_OVERLAP = 2;

export function RegionThumbnailView({ region, size }: { region: Region; size: number }) {
  const { regions } = useRuntime();
  const colors = MAP_COLORS[useAppTheme().scheme];
  const [{ paths, images }, setThumbnail] = useState<RegionThumbnail>({ paths: {}, images: [] });

  useEffect(() => {
    regions.getThumbnail(region).then(setThumbnail, logError);
  }, [regions, region]);

  if (images.length === 0 && !Object.values(paths).some(Boolean)) return <IconTile icon="map-outline" size={size} />;
  return (
    <View aria-hidden testID="region-thumbnail" style={[styles.frame, { backgroundColor: colors.builtUp }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_UNITS} ${THUMBNAIL_UNITS}`}>
        {images.map(({ left, top, size: side, dataUri }) => (
          <Image
            key={`${left},${top}`}
            transform={`translate(${left} ${top})`}
            width={side + IMAGE_OVERLAP}
            height={side + IMAGE_OVERLAP}
            href={{ uri: dataUri }}
          />
        ))}
        <Path d={paths.vegetation ?? ""} fill={colors.forest} />
        <Path d={paths.water ?? ""} fill={colors.water} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={paths.river ?? ""} stroke={colors.waterway} strokeWidth={2} />
          <Path d={paths.minorRoad ?? ""} stroke={colors.minorRoad} strokeWidth={2} />
          <Path d={paths.majorRoad ?? ""} stroke={colors.majorRoadCasing} strokeWidth={4} />
          <Path d={paths.majorRoad ?? ""} stroke={colors.majorRoad} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS, overflow: "hidden" },
});
