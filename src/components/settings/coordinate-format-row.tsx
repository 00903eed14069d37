import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { ListRow } from "@/components/common/list-row";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { type Settings, settingsSchema } from "@/domain/settings/settings";
import { useSetting } from "@/hooks/use-setting";
import { useWindowLayout } from "@/hooks/use-window-layout";

/** Halti, where every supported format applies. */
const EXAMPLE_POSITION = { lat: 69.3079, lon: 21.2722 };

function FormatExample({ format }: { format: Settings["coordinateFormat"] }) {
  const { hasLargeText } = useWindowLayout();
  const { text, lines } = formatCoordinates(EXAMPLE_POSITION, format);
  return (
    <Text variant="caption" color="secondaryText" isTabular>
      {hasLargeText ? lines.join("\n") : text}
    </Text>
  );
}

export function CoordinateFormatRow() {
  const { t } = useTranslation();
  const [selectedFormat, setSelectedFormat] = useSetting("coordinateFormat");
  const [isOpen, setIsOpen] = useState(false);

  function selectFormat(format: Settings["coordinateFormat"]) {
    setSelectedFormat(format);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={t("settings.coordinateFormat")}
        subtitle={t(`trek.formats.${selectedFormat}`)}
        onPress={() => setIsOpen(true)}
        testID="coordinate-format"
      />
      {isOpen && (
        <Sheet title={t("settings.coordinateFormat")} onClose={() => setIsOpen(false)}>
          {settingsSchema.shape.coordinateFormat.options.map((format) => (
            <Touchable
              key={format}
              role="radio"
              aria-checked={format === selectedFormat}
              onPress={() => selectFormat(format)}
              testID={`coordinate-format-${format}`}
              style={styles.option}
            >
              <Icon
                name={format === selectedFormat ? "radiobox-marked" : "radiobox-blank"}
                color={format === selectedFormat ? "primary" : "secondaryText"}
              />
              <View style={styles.text}>
                <Text variant="bodyStrong">{t(`trek.formats.${format}`)}</Text>
                <FormatExample format={format} />
              </View>
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: SPACING.screen },
  text: { flex: 1 },
});
