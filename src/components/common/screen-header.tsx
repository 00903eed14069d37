import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface Props {
  title: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
}

/** The header of a tab. It always ends in the Settings button. */
export function TabHeader({ title, actions, logo }: Props & { logo?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      {logo}
      <Text role="heading" variant="screenTitle" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {actions}
      <IconButton
        icon="cog-outline"
        label={t("common.settings")}
        onPress={() => navigation.navigate("Settings")}
        testID="open-settings"
      />
    </View>
  );
}

/** The header of a screen that opens above the tabs. */
export function StackHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t("common.back")} onPress={() => navigation.goBack()} testID="go-back" />
      <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.tight,
  },
  tabHeader: { paddingLeft: SPACING.screen + SPACING.tight },
  title: { flex: 1, paddingVertical: SPACING.tight },
});
