import { View, type ViewProps } from "react-native";
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";

/** A drag scrubs once it has moved this far sideways. One that first moves as far vertically scrolls the screen. */
const DRAG_THRESHOLD = 8;

interface Props extends ViewProps {
  /** Called when a finger lands, before it is known whether it will scrub or scroll. */
  onScrubBegin?: (x: number) => void;
  /** Called for a tap and throughout a horizontal drag, with the distance from the view's left edge. */
  onScrub: (x: number) => void;
  /** The pan gesture's test id is `${testID}-pan`. */
  testID: string;
}

export function ScrubArea({ onScrubBegin, onScrub, ...viewProps }: Props) {
  const pan = usePanGesture({
    disableReanimated: true,
    testID: `${viewProps.testID}-pan`,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: ({ x }) => onScrubBegin?.(x),
    onActivate: ({ x }) => onScrub(x),
    onUpdate: ({ x }) => onScrub(x),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => onScrub(x),
  });
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)} touchAction="pan-y">
      <View {...viewProps} />
    </GestureDetector>
  );
}
