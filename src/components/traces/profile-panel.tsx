import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createAdjustableProps } from "@/components/common/adjustable-props";
import { Panel } from "@/components/common/panel";
import { SegmentedPicker } from "@/components/common/segmented-picker";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import {
  findNearestSample,
  listProfileQuantities,
  type ProfileQuantity,
  type ProfileSample,
} from "@/domain/traces/profile";
import { useFormatter } from "@/hooks/use-formatter";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { clamp } from "@/utils/clamp";
import { ProfileChart } from "./profile-chart";
import { CHART_HEIGHT, createProfileScales } from "./profile-scales";
import { ScrubArea } from "./scrub-area";

/** The number of screen reader swipes that move the cursor through the whole trace. */
const ACCESSIBILITY_STEP_COUNT = 20;

interface Props {
  samples: ProfileSample[];
  cursor: ProfileSample | null;
  onCursorChange: (cursor: ProfileSample | null) => void;
}

/** Altitude or speed over distance. The two share one chart, so that the map stays in view above either. */
export function ProfilePanel({ samples, cursor, onCursorChange }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const { hasLargeText } = useWindowLayout();
  const [preferredQuantity, setPreferredQuantity] = useState<ProfileQuantity>("altM");

  const quantities = listProfileQuantities(samples);
  const quantity = quantities.includes(preferredQuantity) ? preferredQuantity : quantities[0];
  if (!quantity) return null;

  const scales = createProfileScales(samples, quantity, width, formatter);
  const formatValue = quantity === "altM" ? formatter.formatAltitude : formatter.formatSpeed;
  const valueText = cursor && formatValue(cursor[quantity]).text;
  const positionText = cursor
    ? t("traces.profile.atDistance", { distance: formatter.formatDistance(cursor.distanceM).text })
    : t("traces.profile.hint");
  const spokenText = valueText === null ? positionText : `${valueText} ${positionText}`;

  function moveCursor(direction: number) {
    const index = cursor
      ? samples.indexOf(cursor) + direction * Math.ceil(samples.length / ACCESSIBILITY_STEP_COUNT)
      : 0;
    onCursorChange(samples[clamp(index, 0, samples.length - 1)] ?? null);
  }

  return (
    <Panel style={styles.panel}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        {quantities.length > 1 ? (
          <View style={!hasLargeText && styles.picker}>
            <SegmentedPicker
              label={t("traces.profile.title")}
              options={quantities.map((value) => ({ value, label: t(`traces.profile.${value}`) }))}
              value={quantity}
              onChange={setPreferredQuantity}
              testID="profile"
            />
          </View>
        ) : (
          <Text role="heading" variant="label" color="secondaryText">
            {t(`traces.profile.${quantity}`)}
          </Text>
        )}
        <View style={hasLargeText ? styles.readoutRow : styles.readout} testID="profile-readout">
          {valueText !== null && (
            <Text variant="subtitle" color="accent" isTabular maxFontSizeMultiplier={1.3}>
              {valueText}
            </Text>
          )}
          <Text variant="caption" color="secondaryText" isTabular maxFontSizeMultiplier={1.3} style={styles.position}>
            {positionText}
          </Text>
        </View>
      </View>
      <ScrubArea
        {...createAdjustableProps(t(`traces.profile.${quantity}`), spokenText, moveCursor)}
        onScrub={(x) => onCursorChange(findNearestSample(samples, scales.getDistanceM(x)))}
        onLayout={onLayout}
        style={styles.chart}
        testID="profile-chart"
      >
        {width > 0 && <ProfileChart samples={samples} quantity={quantity} scales={scales} cursor={cursor} />}
      </ScrubArea>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.gap, gap: SPACING.tight },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.tight, minHeight: 40 },
  stackedHeader: { gap: SPACING.tight },
  // Yoga sizes the picker's options by its parent's width, so that parent must not be the whole row.
  picker: { width: "56%", maxWidth: 180 },
  readout: { flex: 1, alignItems: "flex-end" },
  readoutRow: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: 30 },
  position: { textAlign: "right" },
  chart: { height: CHART_HEIGHT },
});
