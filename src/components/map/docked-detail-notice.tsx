import { StyleSheet, View, type ViewProps } from "react-native";
import type { MapInsets } from "@/domain/map/camera";
import type { MissingDetailCause } from "@/domain/map/detail-sources";
import { useAppTheme } from "@/hooks/use-app-theme";
import { MissingDetailNotice } from "./missing-detail-notice";

interface Props {
  cause: MissingDetailCause;
  insets: MapInsets;
  onLayout: ViewProps["onLayout"];
}

/** A strip below a map. It takes over the map's bottom inset. */
export function DockedDetailNotice({ cause, insets: { left, right, bottom }, onLayout }: Props) {
  const { colors } = useAppTheme();
  const insetStyle = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View
      onLayout={onLayout}
      testID="map-docked-notice"
      style={[styles.strip, insetStyle, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <MissingDetailNotice cause={cause} isDocked />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1 },
});
