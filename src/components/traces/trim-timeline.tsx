import { scaleLinear } from "d3-scale";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Line, Rect } from "react-native-svg";
import { ProfileArea } from "@/components/common/profile-area";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import type { ProfileQuantity, ProfileSample } from "@/domain/traces/profile";
import type { SeqRange } from "@/domain/traces/trace";
import type { TrimHandle } from "@/domain/traces/trim";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { getValueDomain, projectSamples } from "./profile-scales";
import { ScrubArea } from "./scrub-area";

const HEIGHT = 72;
const HANDLE_WIDTH = 16;
const PLOT_TOP = 10;

interface PlotProps {
  samples: ProfileSample[];
  quantity: ProfileQuantity;
  getX: (seq: number) => number;
}

function TimelinePlot({ samples, quantity, getX }: PlotProps) {
  const getY = scaleLinear(getValueDomain(samples, quantity), [HEIGHT - 4, PLOT_TOP]);
  const points = projectSamples(samples, quantity, ({ seq }) => getX(seq), getY);
  return <ProfileArea points={points} baselineY={HEIGHT} />;
}

interface Props {
  samples: ProfileSample[];
  /** What to draw between the handles. Undefined when the trace has neither times nor altitudes. */
  quantity: ProfileQuantity | undefined;
  fullRange: SeqRange;
  keptRange: SeqRange;
  onMoveHandle: (handle: TrimHandle, seq: number) => void;
}

/** Two handles over a profile. Its axis is `seq`, not distance, so that hours of standing still can be cut too. */
export function TrimTimeline({ samples, quantity, fullRange, keptRange, onMoveHandle }: Props) {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutSize();
  const dragRef = useRef<{ handle: TrimHandle; offsetX: number }>({ handle: "lastSeq", offsetX: 0 });

  const seqScale = scaleLinear([fullRange.firstSeq, fullRange.lastSeq], [HANDLE_WIDTH, width - HANDLE_WIDTH]);
  const plot = quantity ? (
    <TimelinePlot samples={samples} quantity={quantity} getX={seqScale} />
  ) : (
    <Line x2={width} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={colors.primary} strokeWidth={2} />
  );
  const startX = seqScale(keptRange.firstSeq);
  const endX = seqScale(keptRange.lastSeq);

  /** A touch on a handle drags it from where it is. A touch elsewhere brings the nearer handle to the finger. */
  function beginDrag(x: number) {
    const handle = x < (startX + endX) / 2 ? "firstSeq" : "lastSeq";
    const offsetX = seqScale(keptRange[handle]) - x;
    dragRef.current = { handle, offsetX: Math.abs(offsetX) <= TOUCH_TARGET_SIZE / 2 ? offsetX : 0 };
  }

  function continueDrag(x: number) {
    onMoveHandle(dragRef.current.handle, seqScale.invert(x + dragRef.current.offsetX));
  }

  return (
    <ScrubArea
      aria-hidden
      onScrubBegin={beginDrag}
      onScrub={continueDrag}
      onLayout={onLayout}
      style={styles.timeline}
      testID="trim-timeline"
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect width={width} height={HEIGHT} rx={5} fill={colors.background} />
          {plot}
          <Rect width={startX} height={HEIGHT} fill={colors.surface} opacity={0.6} />
          <Rect
            transform={`translate(${endX} 0)`}
            width={width - endX}
            height={HEIGHT}
            fill={colors.surface}
            opacity={0.6}
          />
          <Rect
            transform={`translate(${startX - HANDLE_WIDTH / 2} 1)`}
            width={endX - startX + HANDLE_WIDTH}
            height={HEIGHT - 2}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
          />
          {[startX - HANDLE_WIDTH, endX].map((handleX, index) => (
            <G key={index} transform={`translate(${handleX} 0)`}>
              <Rect width={HANDLE_WIDTH} height={HEIGHT} rx={5} fill={colors.accent} />
              <Line
                x1={HANDLE_WIDTH / 2}
                x2={HANDLE_WIDTH / 2}
                y1={HEIGHT * 0.36}
                y2={HEIGHT * 0.64}
                stroke={colors.surface}
                strokeWidth={3}
                strokeLinecap="round"
              />
            </G>
          ))}
        </Svg>
      )}
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  timeline: { height: HEIGHT },
});
