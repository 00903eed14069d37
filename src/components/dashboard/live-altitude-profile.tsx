import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { altitudeProfileAtom } from "@/atoms/trip-atoms";
import { Panel } from "@/components/common/panel";
import { ProfileArea, ProfileMarker } from "@/components/common/profile-area";
import { Text } from "@/components/common/text";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useLiveValue } from "@/hooks/use-live-value";

/** Keeps a few metres of noise on level ground from looking like a mountain, however tall the chart is. */
const MAX_HEIGHT_PER_METRE = 4;
const MARGIN = 8;

function ProfileChart({ samples }: { samples: [distanceM: number, altM: number][] }) {
  const { t } = useTranslation();
  const { width, height, onLayout } = useLayoutSize();
  const [startM = 0, endM = 0] = extent(samples, ([distanceM]) => distanceM);
  const [lowestM = 0, highestM = 0] = extent(samples, ([, altM]) => altM);
  const paddingM = Math.max(0, height / MAX_HEIGHT_PER_METRE - (highestM - lowestM)) / 2;
  const scaleX = scaleLinear([startM, endM], [0, width - MARGIN]);
  const scaleY = scaleLinear([lowestM - paddingM, highestM + paddingM], [height - MARGIN, MARGIN]);
  const points = samples.map(([distanceM, altM]): [number, number] => [scaleX(distanceM), scaleY(altM)]);
  const [markerX, markerY] = points.at(-1) ?? [0, 0];
  return (
    <View accessible role="img" aria-label={t("dashboard.profile")} onLayout={onLayout} style={styles.area}>
      {width > 0 && (
        <Svg width={width} height={height} style={styles.chart}>
          <ProfileArea points={points} baselineY={height} />
          <ProfileMarker x={markerX} y={markerY} />
        </Svg>
      )}
    </View>
  );
}

export function LiveAltitudeProfile() {
  const { t } = useTranslation();
  const samples = useLiveValue(altitudeProfileAtom);
  if (samples.length >= 2) return <ProfileChart samples={samples} />;
  return (
    <Panel color="background" style={[styles.area, styles.placeholder]}>
      <Text variant="caption" color="secondaryText" style={styles.placeholderText}>
        {t("dashboard.emptyProfile")}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 56 },
  chart: { position: "absolute" },
  placeholder: { justifyContent: "center" },
  placeholderText: { textAlign: "center" },
});
