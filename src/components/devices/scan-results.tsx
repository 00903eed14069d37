import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { LARGE_TOUCH_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { FoundGlasses } from "@/domain/glasses/glasses";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useRuntime } from "@/hooks/use-runtime";

export function ScanResults({ results }: { results: FoundGlasses[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { glasses } = useRuntime();
  return (
    <View style={styles.list}>
      <Text role="heading" variant="label" color="secondaryText">
        {t("glasses.scan.results")}
      </Text>
      {results.map((result, index) => (
        <Touchable
          key={result.deviceId}
          onPress={() => void glasses.pairGlasses(result)}
          testID={`glasses-pair-${index}`}
          style={[styles.row, { backgroundColor: colors.background }]}
        >
          <Icon name="bluetooth" color="secondaryText" />
          <Text variant="bodyStrong" style={styles.name}>
            {result.name}
          </Text>
          <Text variant="subtitle" color="primary">
            {t("glasses.scan.pair")}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.panel,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS,
  },
  name: { flex: 1 },
});
