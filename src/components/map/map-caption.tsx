import { StyleSheet } from "react-native";
import { Text } from "@/components/common/text";
import { FONTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/use-app-theme";

/** 80 %, as the last two digits of a hexadecimal colour. */
export const BACKGROUND_ALPHA = "CC";

/** Small text that stays readable on any map. */
export function MapCaption({ children, testID }: { children: string; testID: string }) {
  const { colors } = useAppTheme();
  return (
    <Text
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      testID={testID}
      style={[styles.caption, { backgroundColor: colors.surface + BACKGROUND_ALPHA }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { fontFamily: FONTS.regular, fontSize: 10, lineHeight: 14, paddingHorizontal: 3, borderRadius: 3 },
});
