import { useTranslation } from "react-i18next";
import { lastKnownFixAtom } from "@/atoms/location-atoms";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Panel } from "@/components/common/panel";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";

/** The straight-line distance and the bearing from the position to `destination`. */
export function DestinationFigures({ destination }: { destination: Coordinates }) {
  const { t } = useTranslation();
  const { formatCourse, formatRoundedDistance } = useFormatter();
  const fix = useLiveValue(lastKnownFixAtom);
  return (
    <Panel>
      <MetricGrid columnCount={2}>
        <Metric
          label={t("navigation.destination.distance")}
          measurement={formatRoundedDistance(fix && getDistanceM(fix, destination))}
        />
        <Metric
          label={t("navigation.destination.bearing")}
          measurement={formatCourse(fix && getBearingDeg(fix, destination))}
        />
      </MetricGrid>
    </Panel>
  );
}
