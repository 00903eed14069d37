/** Each table has at most one row. Progress is apart from the plan, so that saving it does not rewrite the line. */
export const CREATE_NAVIGATION = `
  CREATE TABLE guidancePlan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    detailsJson TEXT NOT NULL,
    vertices BLOB NOT NULL
  );

  CREATE TABLE guidanceProgress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    progressM REAL NOT NULL,
    travelledM REAL NOT NULL,
    savedAt INTEGER NOT NULL
  );
`;
