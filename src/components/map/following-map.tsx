import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { type CameraTarget, NO_INSETS } from "@/domain/map/camera";
import { MapCanvas, type MapCanvasProps } from "./map-canvas";
import { ResumeButton } from "./resume-button";

type Props = Omit<MapCanvasProps, "hasWaypoints" | "onGestureStart">;

/** A gesture suspends following until the button is pressed or the kind of `target` changes. */
export function FollowingMap({ target, insets = NO_INSETS, controls, ...canvasProps }: Props) {
  const [suspendedKind, setSuspendedKind] = useState<CameraTarget["kind"]>();
  if (suspendedKind && suspendedKind !== target?.kind) setSuspendedKind(undefined);

  return (
    <MapCanvas
      {...canvasProps}
      target={suspendedKind ? null : target}
      insets={insets}
      hasWaypoints
      onGestureStart={() => setSuspendedKind(target?.kind)}
      controls={
        <>
          {suspendedKind && (
            <View style={[styles.control, { top: insets.top }]}>
              <ResumeButton onPress={() => setSuspendedKind(undefined)} />
            </View>
          )}
          {controls}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { position: "absolute", left: 0, margin: SPACING.screen },
});
