import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lastKnownFixAtom, liveFixAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";
import { FONTS } from "@/constants/typography";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useSetting } from "@/hooks/use-setting";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { PositionActions } from "./position-actions";

/** The longest line, 119° 31′ 59.5″ W, fits the sheet at this fraction of the window's shorter side. */
const FONT_SIZE_FRACTION = 0.098;
const MAX_FONT_SIZE = 48;

export function PositionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [preferredFormat] = useSetting("coordinateFormat");
  const isLive = useLiveValue(liveFixAtom) !== null;
  const fix = useLiveValue(lastKnownFixAtom);
  const timeMs = useCurrentTime(1000);
  const { width, height } = useWindowLayout();
  const fontSize = Math.min(MAX_FONT_SIZE, Math.min(width, height) * FONT_SIZE_FRACTION);
  if (!fix) return null;

  const age = formatter.formatAge(Math.max(0, timeMs - fix.ts));
  const { format, lines, text } = formatCoordinates(fix, preferredFormat);
  const formatName = format === "tm35fin" ? t("trek.formats.tm35fin") : `${t(`trek.formats.${format}`)}, WGS 84`;
  const accuracy = formatter.formatAltitude(fix.hAccM);

  return (
    <Sheet
      title={t(isLive ? "trek.position.title" : "trek.position.lastKnown")}
      onClose={onClose}
      testID="position-sheet"
    >
      {!isLive && <Banner tone="warning" icon="crosshairs-question" message={t("trek.position.staleWarning")} />}
      <View>
        <Text variant="label" color="secondaryText">
          {formatName}
        </Text>
        <Text
          selectable
          isTabular
          allowFontScaling={false}
          style={[styles.coordinates, { fontSize, lineHeight: fontSize * 1.25 }]}
          testID="position-coordinates"
        >
          {lines.join("\n")}
        </Text>
      </View>
      <MetricGrid columnCount={3}>
        <Metric label={t("trek.position.accuracy")} measurement={{ ...accuracy, value: `±${accuracy.value}` }} />
        <Metric label={t("dashboard.metrics.altitude")} measurement={formatter.formatAltitude(fix.altM)} />
        <Metric label={t("trek.position.age")} measurement={age} />
      </MetricGrid>
      <PositionActions fix={fix} isLive={isLive} coordinatesText={text} formatName={formatName} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  coordinates: { fontFamily: FONTS.semiBold, letterSpacing: -0.8 },
});
