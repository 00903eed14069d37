import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, type IconName } from "./icon";

export function IconTile({ icon, size = 44 }: { icon: IconName; size?: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.primaryContainer }]}>
      <Icon name={icon} size={size / 2} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS, alignItems: "center", justifyContent: "center" },
});
