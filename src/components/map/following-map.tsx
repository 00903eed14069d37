import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { type CameraTarget, type MapInsets, NO_INSETS } from "@/domain/map/camera";
import type { MapViewProps } from "@/ports/map-renderer";
import { MapCanvas } from "./map-canvas";
import { ResumeButton } from "./resume-button";

interface Props extends Pick<MapViewProps, "overlays" | "onPress"> {
  onViewportChange?: MapViewProps["onViewportChange"];
  target: CameraTarget | null;
  insets?: MapInsets;
  cameraPadding?: MapInsets;
  hasDetailNotice?: boolean;
}

/** A gesture suspends following until the button is pressed or the kind of `target` changes. */
export function FollowingMap({ target, insets = NO_INSETS, ...canvasProps }: Props) {
  const [suspendedKind, setSuspendedKind] = useState<CameraTarget["kind"]>();
  if (suspendedKind && suspendedKind !== target?.kind) setSuspendedKind(undefined);

  return (
    <View style={styles.fill}>
      <MapCanvas
        {...canvasProps}
        target={suspendedKind ? null : target}
        insets={insets}
        hasWaypoints
        onGestureStart={() => setSuspendedKind(target?.kind)}
      />
      {suspendedKind && (
        <View style={[styles.control, { top: insets.top }]}>
          <ResumeButton onPress={() => setSuspendedKind(undefined)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  control: { position: "absolute", left: 0, margin: SPACING.screen },
});
