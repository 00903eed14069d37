import Svg, { Circle, Path, Rect } from "react-native-svg";
import { LOGO } from "@/constants/logo";

export function AppLogo({ size }: { size: number }) {
  const { backgroundColor, ridge, sun } = LOGO;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={backgroundColor} />
      <Path
        d={ridge.path}
        fill="none"
        stroke={ridge.color}
        strokeWidth={ridge.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={sun.color} />
    </Svg>
  );
}
