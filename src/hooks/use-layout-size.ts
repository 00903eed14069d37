import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The size of the view that receives `onLayout`. It is zero until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize({ width: layout.width, height: layout.height });
  return { ...size, onLayout };
}
