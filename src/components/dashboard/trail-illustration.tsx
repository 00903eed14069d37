import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import { LOGO } from "@/constants/logo";
import { useAppTheme } from "@/hooks/use-app-theme";

/** The ridges and the ground extend beyond both sides of this, so that they also fill a low, wide view. */
const VIEW_BOX = "0 0 360 300";

const RIDGES = [
  {
    opacity: 0.22,
    path: "M-600 150 L-420 100 L-300 150 L-170 96 L-60 140 L44 92 L84 118 L116 100 L200 160 L330 104 L400 140 L500 92 L640 150 L780 104 L960 150 V300 H-600 Z",
  },
  {
    opacity: 0.55,
    path: "M-600 200 L-360 160 L-220 196 L-90 150 L10 186 L92 138 L132 156 L214 70 L256 118 L276 108 L372 184 L470 152 L620 200 L800 164 L960 200 V300 H-600 Z",
  },
  {
    opacity: 0.8,
    path: "M-600 230 Q-400 190 -200 226 Q-60 186 60 206 Q170 228 260 204 Q380 176 520 222 Q740 190 960 230 V300 H-600 Z",
  },
];
const HORIZON_PATH = "M-600 -60 H960 V170 H-600 Z";
const GROUND_PATH = "M-600 280 Q-300 300 -100 278 Q40 262 170 284 Q300 300 460 276 Q700 260 960 284 V302 H-600 Z";
const TRAIL_PATH =
  "M150 254 C210 250 250 238 226 222 C206 208 140 204 156 184 C168 168 244 166 236 146 C230 130 186 130 194 112 C198 102 212 96 214 80";
const FLAG_PATH = "M213 72 V40 H215 L237 48 L215 57 V72 Z";
const SPRUCE_PATH = "M0 -48 L9 -30 H5 L13 -15 H8 L17 0 H2 V12 H-2 V0 H-17 L-8 -15 H-13 L-5 -30 H-9 Z";
const SPRUCES = [
  { x: -150, y: 278, scale: 1.2 },
  { x: -30, y: 266, scale: 1 },
  { x: 16, y: 262, scale: 1.5 },
  { x: 52, y: 266, scale: 1.1 },
  { x: 80, y: 270, scale: 0.75 },
  { x: 304, y: 282, scale: 1 },
  { x: 340, y: 276, scale: 1.55 },
  { x: 388, y: 278, scale: 1.1 },
  { x: 510, y: 266, scale: 1.2 },
];

/** A trail from the user's position to a summit. It fills the height that its parent has to spare. */
export function TrailIllustration() {
  const { colors, dark } = useAppTheme();
  const landColor = dark ? colors.background : colors.primary;
  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: colors.primaryContainer }]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax meet" style={styles.drawing}>
        <Defs>
          <LinearGradient id="horizon-glow" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={LOGO.sun.color} stopOpacity={0} />
            <Stop offset={1} stopColor={LOGO.sun.color} stopOpacity={dark ? 0.6 : 0.35} />
          </LinearGradient>
        </Defs>
        <Path d={HORIZON_PATH} fill="url(#horizon-glow)" />
        <G transform="translate(96 46)" fill={LOGO.sun.color}>
          <Circle r={36} fillOpacity={0.2} />
          <Circle r={24} />
        </G>
        {RIDGES.map(({ path, opacity }) => (
          <G key={path}>
            <Path d={path} fill={colors.primaryContainer} />
            <Path d={path} fill={landColor} fillOpacity={opacity} />
          </G>
        ))}
        {SPRUCES.map(({ x, y, scale }) => (
          <Path key={x} d={SPRUCE_PATH} fill={landColor} transform={`translate(${x} ${y}) scale(${scale})`} />
        ))}
        <Path d={GROUND_PATH} fill={colors.surface} />
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={LOGO.ridge.color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="5 8"
        />
        <Path d={FLAG_PATH} fill={colors.accent} />
        <G transform="translate(150 254)">
          <Circle r={16} fill={LOGO.ridge.color} fillOpacity={0.25} />
          <Circle r={7.5} fill={LOGO.sun.color} stroke={LOGO.ridge.color} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, minHeight: 120 },
  drawing: { position: "absolute" },
});
