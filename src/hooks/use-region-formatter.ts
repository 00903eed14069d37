import { createRegionFormatter } from "@/i18n/region-formatter";
import { useFormatter } from "./use-formatter";

export function useRegionFormatter() {
  return createRegionFormatter(useFormatter());
}
