import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Icon } from "@/components/common/icon";
import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ArrowHeading } from "@/hooks/use-arrow-heading";
import { ManeuverIcon } from "./maneuver-icon";

interface Props {
  directions: Directions;
  heading: ArrowHeading | null;
  size: number;
  color: ColorName;
}

export function DirectionsSymbol({ directions, heading, size, color }: Props) {
  const { colors } = useAppTheme();
  if (directions.kind === "turn") {
    return (
      <View testID={`turn-arrow-${directions.maneuver}`}>
        <ManeuverIcon maneuver={directions.maneuver} turnDeg={directions.arrowDeg} size={size} color={color} />
      </View>
    );
  }
  if (!heading) {
    return (
      <Icon name={directions.kind === "arrived" ? "flag-checkered" : "crosshairs-question"} size={size} color={color} />
    );
  }
  return (
    <View testID="bearing-arrow" style={{ transform: [{ rotate: `${Math.round(heading.arrowDeg)}deg` }] }}>
      <Svg width={size} height={size} viewBox="-24 -24 48 48" aria-hidden>
        <Circle r={23} fill="none" stroke={colors[color]} strokeOpacity={0.35} strokeWidth={1.5} />
        <Path d="M0-20 13-2H4.5v20h-9V-2H-13z" fill={colors[color]} />
      </Svg>
    </View>
  );
}
