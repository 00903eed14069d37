export const ADD_WAYPOINT_SEARCH = `
  -- SQL cannot remove diacritics, so searchName stays NULL in existing rows until the first search fills it.
  ALTER TABLE waypoints ADD COLUMN searchName TEXT;
  ALTER TABLE stagedWaypoints ADD COLUMN searchName TEXT;
  CREATE INDEX waypointsWithoutSearchName ON waypoints (id) WHERE searchName IS NULL;

  DROP INDEX waypointsByLatitude;
  CREATE INDEX waypointsByPosition ON waypoints (lat, lon);
`;
