import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { glassesBrightnessAtom } from "@/atoms/glasses-atoms";
import { Icon } from "@/components/common/icon";
import { SegmentedPicker } from "@/components/common/segmented-picker";
import { Slider } from "@/components/common/slider";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { MAX_BRIGHTNESS } from "@/domain/glasses/glasses";
import { settingsSchema } from "@/domain/settings/settings";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-setting";

export function BrightnessControl() {
  const { t } = useTranslation();
  const { glasses } = useRuntime();
  const brightness = useAtomValue(glassesBrightnessAtom);
  return (
    <View style={styles.brightness}>
      <Text variant="label" color="secondaryText">
        {t("glasses.brightness")}
      </Text>
      <View style={styles.sliderRow}>
        <Icon name="brightness-5" size={20} color="secondaryText" />
        <View style={styles.slider}>
          <Slider
            label={t("glasses.brightness")}
            valueText={t("glasses.brightnessValue", { level: brightness + 1, levelCount: MAX_BRIGHTNESS + 1 })}
            value={brightness}
            min={0}
            max={MAX_BRIGHTNESS}
            step={1}
            onChange={glasses.setBrightness}
            testID="glasses-brightness"
          />
        </View>
        <Icon name="brightness-7" size={20} color="secondaryText" />
      </View>
    </View>
  );
}

export function LayoutControl() {
  const { t } = useTranslation();
  const [layout, setLayout] = useSetting("glassesLayout");
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  if (!isNavigationSupported) return null;

  const layouts = settingsSchema.shape.glassesLayout.options;
  return (
    <View style={styles.layout}>
      <Text variant="label" color="secondaryText">
        {t("glasses.layout.title")}
      </Text>
      <SegmentedPicker
        label={t("glasses.layout.title")}
        options={layouts.map((value) => ({ value, label: t(`glasses.layout.${value}`) }))}
        value={layout}
        onChange={setLayout}
        testID="glasses-layout"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's touch area already separates it from the next control.
  brightness: { marginTop: SPACING.tight, marginBottom: -SPACING.screen },
  sliderRow: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  slider: { flex: 1 },
  layout: { gap: SPACING.gap, marginTop: SPACING.tight },
});
