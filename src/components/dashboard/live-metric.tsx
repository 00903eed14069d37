import { useTranslation } from "react-i18next";
import { measurementAtoms } from "@/atoms/measurement-atoms";
import { Metric, type MetricProps } from "@/components/common/metric";
import { useLiveValue } from "@/hooks/use-live-value";

interface Props extends Omit<MetricProps, "label" | "measurement"> {
  name: Exclude<keyof typeof measurementAtoms, "pace">;
}

/** Renders again only when its own text changes. */
export function LiveMetric({ name, ...metricProps }: Props) {
  const { t } = useTranslation();
  const measurement = useLiveValue(measurementAtoms[name]);
  return <Metric label={t(`dashboard.metrics.${name}`)} measurement={measurement} {...metricProps} />;
}
