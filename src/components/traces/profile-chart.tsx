import Svg, { G, Line, Text as SvgText } from "react-native-svg";
import { ProfileArea, ProfileMarker } from "@/components/common/profile-area";
import { FONTS } from "@/constants/typography";
import type { ProfileQuantity, ProfileSample } from "@/domain/traces/profile";
import { useAppTheme } from "@/hooks/use-app-theme";
import { AXIS_FONT_SIZE, CHART_HEIGHT, type ProfileScales, projectSamples } from "./profile-scales";

/** A distance label nearer than this to the right edge would be clipped if it were centred on its tick. */
const LABEL_HALF_WIDTH = 20;

interface PlotProps {
  samples: ProfileSample[];
  quantity: ProfileQuantity;
  scales: ProfileScales;
}

/** A component of its own, so that moving the cursor does not compute the path again. */
function ProfilePlot({ samples, quantity, scales }: PlotProps) {
  const { colors } = useAppTheme();
  const { plot, valueTicks, distanceTicks, getX, getY } = scales;
  const labelProps = { fontFamily: FONTS.regular, fontSize: AXIS_FONT_SIZE, fill: colors.secondaryText };
  const points = projectSamples(samples, quantity, ({ distanceM }) => getX(distanceM), getY);
  return (
    <>
      {valueTicks.map(({ position, label }) => (
        <G key={label}>
          <Line x1={plot.left} x2={plot.right} y1={position} y2={position} stroke={colors.divider} />
          <SvgText transform={`translate(${plot.left - 6} ${position + 4})`} textAnchor="end" {...labelProps}>
            {label}
          </SvgText>
        </G>
      ))}
      {distanceTicks.map(({ position, label }) => (
        <SvgText
          key={label}
          transform={`translate(${position} ${CHART_HEIGHT - 4})`}
          textAnchor={position > plot.right - LABEL_HALF_WIDTH ? "end" : "middle"}
          {...labelProps}
        >
          {label}
        </SvgText>
      ))}
      <ProfileArea points={points} baselineY={plot.bottom} />
    </>
  );
}

export function ProfileChart({ samples, quantity, scales, cursor }: PlotProps & { cursor: ProfileSample | null }) {
  const { colors } = useAppTheme();
  const cursorX = scales.getX(cursor?.distanceM ?? 0);
  const cursorValue = cursor?.[quantity] ?? null;
  return (
    <Svg width="100%" height={CHART_HEIGHT} aria-hidden>
      <ProfilePlot samples={samples} quantity={quantity} scales={scales} />
      {cursor && <Line x1={cursorX} x2={cursorX} y1={scales.plot.top} y2={scales.plot.bottom} stroke={colors.accent} />}
      {cursorValue !== null && <ProfileMarker x={cursorX} y={scales.getY(cursorValue)} />}
    </Svg>
  );
}
