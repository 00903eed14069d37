import { StyleSheet, View, type ViewProps } from "react-native";
import type { MapInsets } from "@/domain/map/camera";
import type { MissingDetailCause } from "@/domain/map/detail-sources";
import { useAppTheme } from "@/hooks/use-app-theme";
import { MissingDetailNotice } from "./missing-detail-notice";

interface Props {
  cause: MissingDetailCause;
  insets: MapInsets;
  /** Reports the height that the notice takes from the map. */
  onLayout: ViewProps["onLayout"];
}

/** A strip below a map. It overlaps the map's bottom inset and repeats it, so `insets` stay true for the map. */
export function DockedDetailNotice({ cause, insets: { left, right, bottom }, onLayout }: Props) {
  const { colors } = useAppTheme();
  const insetStyle = { marginTop: -bottom, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.strip, insetStyle, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <View onLayout={onLayout} testID="map-docked-notice">
        <MissingDetailNotice cause={cause} isDocked />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1 },
});
