export const CREATE_WAYPOINTS = `
  CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    symbol TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    createdAt INTEGER
  );
`;
