import type { ComponentProps } from "react";
import { Text } from "@/components/common/text";
import type { Region } from "@/domain/regions/region";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";

interface Props extends Pick<ComponentProps<typeof Text>, "variant" | "color"> {
  region: Region;
}

/** A region's file size and extent. A line can break between the two, but not inside either. */
export function RegionSizeText({ region, ...textProps }: Props) {
  const { formatBytes, formatExtent } = useRegionFormatter();
  const measurements = [formatBytes(region.sizeBytes), formatExtent(region.bounds)];
  return <Text {...textProps}>{measurements.map(({ text }) => preventLineBreaks(text)).join(" · ")}</Text>;
}
