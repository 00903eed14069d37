import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lastKnownFixAtom, liveFixAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import type { ButtonProps } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";
import { FONTS } from "@/constants/typography";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-setting";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { logError } from "@/utils/log-error";

/** The longest line, 119° 31′ 59.5″ W, fits the sheet at this fraction of the window's width. */
const FONT_SIZE_PER_WIDTH = 0.098;
const MAX_FONT_SIZE = 48;

export function PositionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { textSharing, waypoints } = useRuntime();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [preferredFormat] = useSetting("coordinateFormat");
  const [isCopied, setIsCopied] = useState(false);
  const isLive = useLiveValue(liveFixAtom) !== null;
  const fix = useLiveValue(lastKnownFixAtom);
  const timeMs = useCurrentTime(1000);
  const fontSize = Math.min(MAX_FONT_SIZE, useWindowLayout().width * FONT_SIZE_PER_WIDTH);
  if (!fix) return null;

  const age = formatter.formatRoundedDuration(Math.max(0, timeMs - fix.ts));
  const { format, lines, text } = formatCoordinates(fix, preferredFormat);
  const formatName = format === "tm35fin" ? t("trek.formats.tm35fin") : `${t(`trek.formats.${format}`)}, WGS 84`;
  const accuracy = formatter.formatAltitude(fix.hAccM);

  function copyPosition() {
    textSharing.copyText(text).then(() => setIsCopied(true), logError);
  }

  const sharePosition = () => {
    const time = { date: formatter.formatDate(fix.ts), time: formatter.formatTime(fix.ts) };
    const description = t("trek.position.shareText", {
      coordinates: text,
      format: formatName,
      accuracy: accuracy.text,
      ...time,
    });
    textSharing.shareText(`${description}\ngeo:${fix.lat.toFixed(5)},${fix.lon.toFixed(5)}`).catch(logError);
  };

  function openWaypoints() {
    onClose();
    navigation.navigate("Waypoints");
  }

  function markPosition() {
    onClose();
    void waypoints.markCurrentPosition();
  }

  const markButton: ButtonProps = {
    label: t("trek.waypoints.mark"),
    icon: "flag-plus-outline",
    isLarge: true,
    onPress: markPosition,
    testID: "position-mark",
  };
  return (
    <Sheet
      title={t(isLive ? "trek.position.title" : "trek.position.lastKnown")}
      onClose={onClose}
      testID="position-sheet"
    >
      {!isLive && (
        <Banner tone="warning" icon="crosshairs-question" message={t("trek.position.staleWarning", { age })} />
      )}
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
        <Metric
          label={t("trek.position.age")}
          measurement={{ value: age, unit: "", text: age }}
          testID="position-age"
        />
      </MetricGrid>
      <ButtonRow
        buttons={[
          {
            label: t(isCopied ? "trek.position.copied" : "trek.position.copy"),
            icon: isCopied ? "check" : "content-copy",
            variant: "secondary",
            onPress: copyPosition,
            testID: "position-copy",
          },
          {
            label: t("trek.position.share"),
            icon: "export-variant",
            variant: "secondary",
            onPress: sharePosition,
            testID: "position-share",
          },
          {
            label: t("trek.waypoints.title"),
            icon: "flag-outline",
            variant: "secondary",
            onPress: openWaypoints,
            testID: "position-waypoints",
          },
          ...(isLive ? [markButton] : []),
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  coordinates: { fontFamily: FONTS.semiBold, letterSpacing: -0.8 },
});
