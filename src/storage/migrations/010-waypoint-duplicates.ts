export const INDEX_WAYPOINT_DUPLICATES = `
  -- lon is last, because SQLite cannot search the columns that follow a range.
  DROP INDEX waypointsByPosition;
  CREATE INDEX waypointsByLatitudeAndName ON waypoints (lat, name, lon);
  CREATE INDEX waypointsByTime ON waypoints (createdAt, lat, lon) WHERE createdAt IS NOT NULL;
`;
