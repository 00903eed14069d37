export const CREATE_IMPORTS = `
  -- An import's waypoints wait here until one statement moves them all to the waypoints table.
  CREATE TABLE stagedWaypoints (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    symbol TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    createdAt INTEGER
  );

  -- Both serve the search for duplicates.
  CREATE INDEX tracesByPointCount ON traces (status, pointCount);
  CREATE INDEX waypointsByLatitude ON waypoints (lat);
`;
