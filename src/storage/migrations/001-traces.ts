export const CREATE_TRACES = `
  CREATE TABLE traces (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    endedAt INTEGER,
    distanceM REAL NOT NULL,
    durationMs INTEGER,
    ascentM REAL NOT NULL,
    descentM REAL NOT NULL,
    maxSpeedMps REAL NOT NULL,
    altMaxM REAL,
    altMinM REAL,
    pointCount INTEGER NOT NULL
  );

  CREATE INDEX tracesByStatusAndDate ON traces (status, createdAt);

  CREATE TABLE tracePoints (
    traceId TEXT NOT NULL REFERENCES traces (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    ts INTEGER,
    speedMps REAL,
    hAccM REAL,
    vAccM REAL,
    distanceM REAL NOT NULL,
    movingMs INTEGER NOT NULL,
    ascentM REAL NOT NULL,
    descentM REAL NOT NULL,
    PRIMARY KEY (traceId, seq)
  ) WITHOUT ROWID;
`;
