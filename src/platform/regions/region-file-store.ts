import type { RegionFileStore } from "@/ports/region-file-store";

// SKELETON
export function createRegionFileStore(): RegionFileStore {
  return {} as RegionFileStore;
}
