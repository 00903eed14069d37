import { area, curveMonotoneX, line } from "d3-shape";
import { Circle, Path } from "react-native-svg";
import { useAppTheme } from "@/hooks/use-app-theme";

interface Props {
  /** Pixel positions in ascending x. */
  points: [x: number, y: number][];
  baselineY: number;
}

/** The line and fill of an altitude or speed profile, for use inside an `Svg`. */
export function ProfileArea({ points, baselineY }: Props) {
  const { colors } = useAppTheme();
  const areaPath = area().curve(curveMonotoneX).y0(baselineY)(points);
  const linePath = line().curve(curveMonotoneX)(points);
  if (!areaPath || !linePath) return null;
  return (
    <>
      <Path d={areaPath} fill={colors.primary} fillOpacity={0.15} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

/** The dot on a profile's current or selected point. */
export function ProfileMarker({ x, y }: { x: number; y: number }) {
  const { colors } = useAppTheme();
  return <Circle cx={x} cy={y} r={6} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />;
}
