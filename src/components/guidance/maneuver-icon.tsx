import Svg, { Circle, G, Path } from "react-native-svg";
import { Icon, type IconName } from "@/components/common/icon";
import type { ColorName } from "@/constants/palette";
import type { Maneuver } from "@/domain/routing/route";
import { MIN_FULL_TURN_DEG } from "@/domain/routing/steps/classify-turn";
import { useAppTheme } from "@/hooks/use-app-theme";
import { clamp } from "@/utils/clamp";

const STROKE_WIDTH = 7;
const ARROWHEAD = "M-13 1 0-16 13 1z";

/** Beyond this angle, a roundabout's exit would be drawn over its entry. */
const MAX_EXIT_ANGLE_DEG = 120;

/** In a 48 × 48 box. `branch` is the way not taken. */
interface ArrowShape {
  shaft: string;
  headTransform: string;
  branch?: string;
  isMirrored?: boolean;
}

const SLIGHT_TURN = { shaft: "M14 45V34a12 12 0 0 1 3.5-8.5L27 16", headTransform: "translate(27 16) rotate(45)" };
const TURN = { shaft: "M8 45V28a10 10 0 0 1 10-10h11", headTransform: "translate(29 18) rotate(90)" };
const SHARP_TURN = { shaft: "M8 45V12a4.5 4.5 0 0 1 7.7-3.2L31 24", headTransform: "translate(31 24) rotate(135)" };
const FORK = {
  shaft: "M21 45V35a12 12 0 0 1 3.5-8.5L33 18",
  headTransform: "translate(33 18) rotate(45)",
  branch: "M21 35a12 12 0 0 0-3.5-8.5L6 15",
};
const EXIT = {
  shaft: "M11 45V42a12 12 0 0 1 3.5-8.5L30 18",
  headTransform: "translate(30 18) rotate(45)",
  branch: "M11 45V4",
};

const SYMBOLS: Record<Exclude<Maneuver, "roundabout">, ArrowShape | IconName> = {
  continue: { shaft: "M24 45V19", headTransform: "translate(24 19)" },
  slightRight: SLIGHT_TURN,
  slightLeft: { ...SLIGHT_TURN, isMirrored: true },
  right: TURN,
  left: { ...TURN, isMirrored: true },
  sharpRight: SHARP_TURN,
  sharpLeft: { ...SHARP_TURN, isMirrored: true },
  keepRight: FORK,
  keepLeft: { ...FORK, isMirrored: true },
  exitRight: EXIT,
  exitLeft: { ...EXIT, isMirrored: true },
  uTurn: { shaft: "M40 45V19a12 12 0 0 0-24 0v8", headTransform: "translate(16 27) rotate(180)" },
  merge: { shaft: "M12 45c0-12 12-10 12-26", headTransform: "translate(24 19)", branch: "M36 45c0-12-12-10-12-26" },
  ferry: "ferry",
  stairs: "stairs",
  leavePath: "hiking",
  arrive: "flag-checkered",
};

/** Null for a roundabout. The stairs icon has no direction, so a turn onto stairs is drawn as a turn. */
function getSymbol(maneuver: Maneuver, turnDeg: number): ArrowShape | IconName | null {
  if (maneuver === "stairs" && Math.abs(turnDeg) >= MIN_FULL_TURN_DEG)
    return turnDeg > 0 ? SYMBOLS.right : SYMBOLS.left;
  return maneuver === "roundabout" ? null : SYMBOLS[maneuver];
}

function RoundaboutArrow({ turnDeg, color }: { turnDeg: number; color: string }) {
  const exitDeg = clamp(turnDeg, -MAX_EXIT_ANGLE_DEG, MAX_EXIT_ANGLE_DEG);
  return (
    <G transform="translate(24 24)">
      <Circle r={8} fill="none" stroke={color} strokeWidth={5} />
      <Path d="M0 8v14" stroke={color} strokeWidth={5} />
      <Path d="M-2.5-8v-6H-8l8-10 8 10H2.5v6z" fill={color} transform={`rotate(${exitDeg})`} />
    </G>
  );
}

function TurnArrow({ shape, color }: { shape: ArrowShape; color: string }) {
  const strokeProps = { fill: "none", stroke: color, strokeWidth: STROKE_WIDTH };
  return (
    <G transform={shape.isMirrored ? "translate(48 0) scale(-1 1)" : "scale(1)"}>
      {shape.branch !== undefined && <Path d={shape.branch} {...strokeProps} strokeOpacity={0.35} />}
      <Path d={shape.shaft} {...strokeProps} />
      <Path d={ARROWHEAD} fill={color} transform={shape.headTransform} />
    </G>
  );
}

interface Props {
  maneuver: Maneuver;
  /** The change of direction. Right turns are positive. */
  turnDeg: number;
  size: number;
  color: ColorName;
}

/** Decorative: the instruction beside it carries the meaning for screen readers. */
export function ManeuverIcon({ maneuver, turnDeg, size, color }: Props) {
  const { colors } = useAppTheme();
  const symbol = getSymbol(maneuver, turnDeg);
  if (typeof symbol === "string") return <Icon name={symbol} size={size} color={color} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {symbol ? (
        <TurnArrow shape={symbol} color={colors[color]} />
      ) : (
        <RoundaboutArrow turnDeg={turnDeg} color={colors[color]} />
      )}
    </Svg>
  );
}
