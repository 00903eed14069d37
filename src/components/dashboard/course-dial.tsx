import { range } from "d3-array";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Text as SvgText } from "react-native-svg";
import { roundedCourseDegAtom } from "@/atoms/location-atoms";
import { measurementAtoms } from "@/atoms/measurement-atoms";
import { Text } from "@/components/common/text";
import { FONTS } from "@/constants/typography";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLiveValue } from "@/hooks/use-live-value";

const VIEW_BOX = "-64 -64 128 128";
const CARDINAL_POINTS = [
  { letter: "N", x: 0, y: -53 },
  { letter: "E", x: 57, y: 4 },
  { letter: "S", x: 0, y: 61 },
  { letter: "W", x: -57, y: 4 },
];

function formatPolarPoint(radius: number, bearingDeg: number): string {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

const TICKS_PATH = range(0, 360, 10)
  .filter((bearingDeg) => bearingDeg % 90 !== 0)
  .map(
    (bearingDeg) =>
      `M${formatPolarPoint(bearingDeg % 30 === 0 ? 53 : 56, bearingDeg)} L${formatPolarPoint(60, bearingDeg)}`,
  )
  .join(" ");

function DialFace() {
  const { colors } = useAppTheme();
  return (
    <>
      <Circle r={38} fill={colors.background} />
      <Path d={TICKS_PATH} stroke={colors.secondaryText} strokeOpacity={0.6} strokeWidth={1.2} strokeLinecap="round" />
      {CARDINAL_POINTS.map(({ letter, x, y }) => (
        <SvgText
          key={letter}
          transform={`translate(${x} ${y})`}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={12}
          fill={letter === "N" ? colors.accent : colors.secondaryText}
        >
          {letter}
        </SvgText>
      ))}
    </>
  );
}

export function CourseDial({ size }: { size: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const courseDeg = useLiveValue(roundedCourseDegAtom);
  const { text } = useLiveValue(measurementAtoms.course);
  const label = t("dashboard.metrics.course");
  // A compass point such as WNW is wider than any value in degrees.
  const fontSize = size * (/^[A-Z]{3}$/.test(text) ? 0.16 : 0.19);
  return (
    <View accessible role="group" aria-label={`${label} ${text}`} style={[styles.dial, { width: size, height: size }]}>
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={styles.face} aria-hidden>
        <DialFace />
        {courseDeg !== null && (
          <Path d="M0 -51 L8 -37 L-8 -37 Z" fill={colors.accent} transform={`rotate(${courseDeg})`} />
        )}
      </Svg>
      <Text
        isTabular
        allowFontScaling={false}
        color={courseDeg === null ? "secondaryText" : "text"}
        testID="course-value"
        style={[styles.value, { fontSize, lineHeight: size * 0.23 }]}
      >
        {text}
      </Text>
      <Text variant="label" color="secondaryText" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
  face: { position: "absolute" },
  value: { fontFamily: FONTS.semiBold, letterSpacing: -0.8 },
  label: { fontSize: 10, lineHeight: 12, letterSpacing: 0.3 },
});
