import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { TripStatusBar } from "@/components/dashboard/trip-status-bar";
import { GuidanceBar } from "@/components/guidance/guidance-bar";
import { LARGE_TOUCH_TARGET_SIZE, SINGLE_COLUMN_MAX_WIDTH, SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useGeoUrlRedirect } from "@/hooks/use-geo-url-redirect";
import type { TabParamList } from "./route-types";

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: "Dashboard", icon: "speedometer" },
  { name: "Map", icon: "map-outline" },
  { name: "Navigate", icon: "navigation-variant-outline" },
  { name: "Traces", icon: "map-marker-path" },
  { name: "Devices", icon: "sunglasses" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const selectedName = state.routeNames[state.index];
  useGeoUrlRedirect();
  return (
    <SnackbarAnchor>
      <GuidanceBar />
      {selectedName !== "Dashboard" && <TripStatusBar />}
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.divider },
          { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, icon }) => {
            const isSelected = name === selectedName;
            const label = t(`common.tabs.${name}`);
            const color = isSelected ? "primary" : "secondaryText";
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                // The label barely grows with the text size, so iOS enlarges it on a long press.
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => navigation.navigate(name)}
                testID={`tab-${name}`}
                style={styles.tab}
              >
                <Icon name={icon} size={24} color={color} />
                <Text
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.15}
                  style={[styles.label, isSelected && styles.selectedLabel]}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </SnackbarAnchor>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: "center" },
  tabs: { flexDirection: "row", width: "100%", maxWidth: SINGLE_COLUMN_MAX_WIDTH, paddingHorizontal: SPACING.tight },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, minHeight: LARGE_TOUCH_TARGET_SIZE },
  label: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  selectedLabel: { fontFamily: FONTS.bold },
});
