import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { IconTile } from "@/components/common/icon-tile";
import { RADIUS } from "@/constants/layout";
import { getThumbnailEnd, THUMBNAIL_SIZE } from "@/domain/traces/thumbnail";
import { useAppTheme } from "@/hooks/use-app-theme";

const MARGIN = 18;
const VIEW_BOX = [-MARGIN, -MARGIN, THUMBNAIL_SIZE + 2 * MARGIN, THUMBNAIL_SIZE + 2 * MARGIN].join(" ");

/** The outline of a trace, with a dot at its end. */
export function TraceThumbnail({ path, size }: { path: string | null; size: number }) {
  const { colors } = useAppTheme();
  if (!path) return <IconTile icon="map-marker-path" size={size} />;

  const end = getThumbnailEnd(path);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {end && <Circle cx={end.x} cy={end.y} r={7} fill={colors.accent} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS },
});
