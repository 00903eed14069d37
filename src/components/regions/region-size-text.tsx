import type { ComponentProps } from "react";
import { Text } from "@/components/common/text";
import { NO_BREAK_SPACE } from "@/constants/typography";
import type { Region } from "@/domain/regions/region";
import { useRegionFormatter } from "@/hooks/use-region-formatter";

interface Props extends Pick<ComponentProps<typeof Text>, "variant" | "color"> {
  region: Region;
}

/** A region's file size and extent. A line can break between the two, but not inside either. */
export function RegionSizeText({ region, ...textProps }: Props) {
  const { formatBytes, formatExtent } = useRegionFormatter();
  const measurements = [formatBytes(region.sizeBytes), formatExtent(region.bounds)];
  return <Text {...textProps}>{measurements.map(({ text }) => text.replaceAll(" ", NO_BREAK_SPACE)).join(" · ")}</Text>;
}
