import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { noticeAtom } from "@/atoms/notice-atoms";
import { type SnackbarAnchorEdge, snackbarAnchorEdgesAtom } from "@/atoms/overlay-atoms";

interface Props {
  children: ReactNode;
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A view at the bottom of a screen that the snackbar must not cover. The snackbar lines up with its top edge. */
export function SnackbarAnchor({ children, isEnabled = true, style }: Props) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [edge, setEdge] = useState<SnackbarAnchorEdge>();
  const setEdges = useSetAtom(snackbarAnchorEdgesAtom);
  const notice = useAtomValue(noticeAtom);
  const isActive = useIsFocused() && isEnabled && notice !== null;

  function measureEdge(): void {
    if (isActive) viewRef.current?.measure((_left, _top, width, _height, x, y) => setEdge({ x, y, width }));
  }

  // There is no layout event when only an ancestor moves.
  useEffect(measureEdge, [isActive, notice]);

  useEffect(() => {
    if (!isActive || !edge) return undefined;
    setEdges((edges) => [...edges, edge]);
    return () => setEdges((edges) => edges.filter((otherEdge) => otherEdge !== edge));
  }, [isActive, edge, setEdges]);

  return (
    <View ref={viewRef} onLayout={measureEdge} style={style}>
      {children}
    </View>
  );
}
