import type { RegionDescription } from "@/domain/regions/region";
import type { DownloadProgress } from "@/domain/regions/region-transfer";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

interface RegionRow extends Omit<RegionDescription, "bounds" | "isRoutable"> {
  west: number;
  south: number;
  east: number;
  north: number;
  isRoutable: number;
}

function parseRegionRow({ west, south, east, north, isRoutable, ...fields }: RegionRow): RegionDescription {
  return { ...fields, bounds: [west, south, east, north], isRoutable: isRoutable === 1 };
}

export async function insertRegion(transaction: SqlWriter, region: RegionDescription): Promise<void> {
  const { id, name, format, bounds, minZoom, maxZoom, attribution, isRoutable } = region;
  await transaction.run(
    `INSERT INTO regions (id, name, format, west, south, east, north, minZoom, maxZoom, attribution, isRoutable)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, format, ...bounds, minZoom, maxZoom, attribution, Number(isRoutable)],
  );
}

export async function listCompleteRegions(reader: SqlReader): Promise<RegionDescription[]> {
  const rows = await reader.query<RegionRow>(
    "SELECT * FROM regions WHERE id NOT IN (SELECT regionId FROM regionDownloads) ORDER BY rowid",
  );
  return rows.map(parseRegionRow);
}

export async function updateRegionName(transaction: SqlWriter, regionId: string, name: string): Promise<void> {
  await transaction.run("UPDATE regions SET name = ? WHERE id = ?", [name, regionId]);
}

/** Also deletes its download. */
export async function deleteRegionRow(transaction: SqlWriter, regionId: string): Promise<void> {
  await transaction.run("DELETE FROM regions WHERE id = ?", [regionId]);
}

export async function saveDownloadProgress(transaction: SqlWriter, download: DownloadProgress): Promise<void> {
  await transaction.run(
    "INSERT OR REPLACE INTO regionDownloads (regionId, tileSourceUrl, completedTileCount) VALUES (?, ?, ?)",
    [download.region.id, download.tileSourceUrl, download.completedTileCount],
  );
}

export async function listDownloads(reader: SqlReader): Promise<DownloadProgress[]> {
  const rows = await reader.query<RegionRow & Omit<DownloadProgress, "region">>(
    `SELECT regions.*, tileSourceUrl, completedTileCount
     FROM regions JOIN regionDownloads ON regionId = id ORDER BY regions.rowid`,
  );
  return rows.map(({ tileSourceUrl, completedTileCount, ...row }) => ({
    region: parseRegionRow(row),
    tileSourceUrl,
    completedTileCount,
  }));
}
