export const CREATE_TRIP = `
  CREATE TABLE trip (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    snapshot TEXT NOT NULL
  );
`;
