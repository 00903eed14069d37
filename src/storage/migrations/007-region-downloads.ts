/** A region is incomplete for as long as it has a row here. */
export const CREATE_REGION_DOWNLOADS = `
  CREATE TABLE regionDownloads (
    regionId TEXT PRIMARY KEY REFERENCES regions (id) ON DELETE CASCADE,
    tileSourceUrl TEXT NOT NULL,
    completedTileCount INTEGER NOT NULL
  )
`;
