import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";
import { glassesScreenAtom } from "@/atoms/glasses-atoms";
import { Text } from "@/components/common/text";
import { GLASSES_COLORS } from "@/constants/glasses-colors";
import { FONTS } from "@/constants/typography";
import { FONT_HEIGHTS } from "@/domain/glasses/display/display-text";
import {
  DISPLAY_HEIGHT,
  DISPLAY_WIDTH,
  getElementBounds,
  getScreenTexts,
  GREY_LEVELS,
  type PolylineElement,
  type Rectangle,
  SAFE_AREA,
  type TextElement,
} from "@/domain/glasses/display/glasses-screen";
import { MAX_BRIGHTNESS } from "@/domain/glasses/glasses";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useLiveValue } from "@/hooks/use-live-value";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { DisplayFrame } from "./display-frame";

/** At this fraction of the line's height, Inter's digits fill the width that the layout reserves for them. */
const FONT_SIZE_RATIO = 0.85;

/** The dimmest setting still has a contrast of 4.5:1. */
const MIN_OPACITY = 0.7;

function PreviewPolyline({ points, thickness, greyLevel }: PolylineElement) {
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
      fill="none"
      stroke={GLASSES_COLORS.foreground}
      strokeOpacity={greyLevel / GREY_LEVELS.full}
      strokeWidth={thickness}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The fraction of a box's spare width that lies before its text. */
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** An element's bounds are only an estimate of its text, so text at an edge of the safe area is aligned with that edge. */
function getTextAlignment({ left, right }: Rectangle): keyof typeof ALIGNMENT_FRACTIONS {
  if (left === SAFE_AREA.left) return "left";
  return right === SAFE_AREA.right ? "right" : "center";
}

/** The box is as wide as the display, so that no difference between the fonts wraps the text. */
function PreviewText({ element, scale }: { element: TextElement; scale: number }) {
  const bounds = getElementBounds(element);
  const textAlign = getTextAlignment(bounds);
  const spareWidth = DISPLAY_WIDTH - (bounds.right - bounds.left);
  const lineHeight = FONT_HEIGHTS[element.font] * scale;
  const layoutStyle = {
    left: (bounds.left - spareWidth * ALIGNMENT_FRACTIONS[textAlign]) * scale,
    top: bounds.top * scale,
    width: DISPLAY_WIDTH * scale,
    fontSize: lineHeight * FONT_SIZE_RATIO,
    lineHeight,
    textAlign,
    opacity: element.greyLevel / GREY_LEVELS.full,
  };
  return (
    <Text isTabular={/\d/.test(element.text)} allowFontScaling={false} style={[styles.text, layoutStyle]}>
      {element.text}
    </Text>
  );
}

/** Draws the same screen model that the glasses receive. */
export function DisplayPreview({ brightness = MAX_BRIGHTNESS }: { brightness?: number }) {
  const { t } = useTranslation();
  const screen = useLiveValue(glassesScreenAtom);
  const { width, height, onLayout } = useLayoutSize();
  useLocationUpdates();

  const scale = Math.min(width / DISPLAY_WIDTH, height / DISPLAY_HEIGHT);
  const size = { width: DISPLAY_WIDTH * scale, height: DISPLAY_HEIGHT * scale };
  const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * brightness) / MAX_BRIGHTNESS;
  return (
    <DisplayFrame
      backgroundColor={GLASSES_COLORS.background}
      accessible
      role="img"
      aria-label={t("glasses.preview", { content: getScreenTexts(screen).join(" ") })}
      onLayout={onLayout}
      testID="glasses-preview"
    >
      {scale > 0 && (
        <View aria-hidden style={[styles.display, size, { opacity }]}>
          <Svg {...size} viewBox={`0 0 ${DISPLAY_WIDTH} ${DISPLAY_HEIGHT}`}>
            {screen.map(
              (element, index) => element.kind === "polyline" && <PreviewPolyline key={index} {...element} />,
            )}
          </Svg>
          {screen.map(
            (element, index) => element.kind === "text" && <PreviewText key={index} element={element} scale={scale} />,
          )}
        </View>
      )}
    </DisplayFrame>
  );
}

const styles = StyleSheet.create({
  display: { position: "absolute" },
  text: { position: "absolute", color: GLASSES_COLORS.foreground, fontFamily: FONTS.semiBold },
});
