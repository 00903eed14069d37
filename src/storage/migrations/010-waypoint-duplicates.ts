export const INDEX_WAYPOINT_DUPLICATES = `
  -- Both start with a grid cell of about 1 mm, because SQLite cannot search an index past a range of coordinates.
  CREATE INDEX waypointsByCellAndName ON waypoints (round(lat * 1e8), round(lon * 1e8), name);
  CREATE INDEX waypointsByCellAndTime ON waypoints (round(lat * 1e8), round(lon * 1e8), createdAt)
    WHERE createdAt IS NOT NULL;
`;
