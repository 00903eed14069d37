import type { Region, TileAddress } from "@/domain/regions/region";
import type { RegionFileStore } from "@/ports/region-file-store";
import type { ServiceContext } from "@/services/service-context";

export interface RegionService {
  /** The tile's uncompressed bytes, or null when the region has no such tile. */
  readTile: (region: Region, address: TileAddress) => Promise<Uint8Array | null>;
  /** The absolute path of the region's MBTiles file, without a URL scheme. */
  getFilePath: (region: Region) => string;
  /** `unexpectedReply`: something answered, but not with usable TileJSON. */
  testTileSource: (tileSourceUrl: string) => Promise<"ok" | "unreachable" | "unexpectedReply">;
}

// SKELETON
export async function createRegionService(
  _context: ServiceContext,
  { regionFiles }: { regionFiles: RegionFileStore },
): Promise<RegionService> {
  return {
    readTile: async () => null,
    getFilePath: (region) => regionFiles.getPath(region.fileName),
    testTileSource: async () => "unreachable",
  };
}
