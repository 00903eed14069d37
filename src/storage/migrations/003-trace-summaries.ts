/** The body of a trigger that adds `row` to `traceTotals`, or subtracts it, when that trace is complete. */
function createTotalsUpdate(operator: "+" | "-", row: "NEW" | "OLD"): string {
  return `
    WHEN ${row}.status = 'complete' BEGIN
      UPDATE traceTotals SET
        traceCount = traceCount ${operator} 1,
        distanceM = distanceM ${operator} ${row}.distanceM,
        durationMs = durationMs ${operator} coalesce(${row}.durationMs, 0),
        ascentM = ascentM ${operator} ${row}.ascentM;
    END`;
}

export const CREATE_TRACE_SUMMARIES = `
  ALTER TABLE traces ADD COLUMN searchName TEXT NOT NULL DEFAULT '';

  -- thumbnailPath comes before summaryJson, so that the list does not read its overflow pages.
  CREATE TABLE traceSummaries (
    traceId TEXT PRIMARY KEY REFERENCES traces (id) ON DELETE CASCADE,
    thumbnailPath TEXT NOT NULL,
    summaryJson TEXT NOT NULL
  );

  -- The range that a committed trim keeps. The row exists until the points outside it have been purged.
  CREATE TABLE pendingTrims (
    traceId TEXT PRIMARY KEY REFERENCES traces (id) ON DELETE CASCADE,
    firstSeq INTEGER NOT NULL,
    lastSeq INTEGER NOT NULL
  );

  -- One row, so that the list opens in the same time however many traces there are.
  CREATE TABLE traceTotals (
    traceCount INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationMs INTEGER NOT NULL,
    ascentM REAL NOT NULL
  );
  INSERT INTO traceTotals VALUES (0, 0, 0, 0);

  CREATE TRIGGER addInsertedTrace AFTER INSERT ON traces ${createTotalsUpdate("+", "NEW")};
  CREATE TRIGGER addUpdatedTrace AFTER UPDATE ON traces ${createTotalsUpdate("+", "NEW")};
  CREATE TRIGGER subtractUpdatedTrace AFTER UPDATE ON traces ${createTotalsUpdate("-", "OLD")};
  CREATE TRIGGER subtractDeletedTrace AFTER DELETE ON traces ${createTotalsUpdate("-", "OLD")};
`;
