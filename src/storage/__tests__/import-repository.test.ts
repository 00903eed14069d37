import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlDatabase } from "@/ports/sql-database";
import { openAppDatabase } from "@/storage/app-database";
import { commitImport, stageWaypoints } from "@/storage/import-repository";
import { MIGRATIONS } from "@/storage/migrations";
import { saveWaypoint } from "@/storage/waypoint-repository";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

const HUT: Waypoint = {
  id: "stored",
  name: "Hut",
  symbol: "",
  note: "",
  lat: 68,
  lon: -24,
  altM: null,
  createdAt: 1000,
};

let connection: SqlDatabase;
beforeEach(async () => {
  connection = await openSqlJsDatabase();
  await openAppDatabase(connection, MIGRATIONS.slice(0, 9));
  await saveWaypoint(connection, HUT);
  await openAppDatabase(connection);
});

async function countAddedWaypoints(changes: Partial<Waypoint>): Promise<number> {
  await stageWaypoints(connection, [{ ...HUT, id: "imported", ...changes }]);
  return commitImport(connection, [], []);
}

describe("with a waypoint that was stored under schema 9", () => {
  it.each([
    ["name", { createdAt: null }],
    ["time", { name: "Sauna" }],
  ])("skips one at its position that has only the same %s", async (_field, changes) => {
    expect(await countAddedWaypoints(changes)).toBe(0);
  });

  it("adds one at its position that has another name and time", async () => {
    expect(await countAddedWaypoints({ name: "Sauna", createdAt: 2000 })).toBe(1);
  });

  describe.each(["lat", "lon"] as const)("%s", (axis) => {
    it.each([-0.9e-9, 0.9e-9])("may differ by %d degrees in a duplicate", async (offsetDeg) => {
      expect(await countAddedWaypoints({ [axis]: HUT[axis] + offsetDeg })).toBe(0);
    });

    it.each([-1.1e-9, 1.1e-9])("makes a new waypoint when it differs by %d degrees", async (offsetDeg) => {
      expect(await countAddedWaypoints({ [axis]: HUT[axis] + offsetDeg })).toBe(1);
    });
  });
});

it.each([
  ["name", "(lat=? AND name=? AND lon>? AND lon<?)"],
  ["time", "(createdAt=? AND lat=? AND lon>? AND lon<?)"],
])("searches for a duplicate's %s without scanning its position", async (_field, expectedSearch) => {
  const run = jest.spyOn(connection, "run");
  await stageWaypoints(connection, [HUT]);
  const [sql, parameters] = run.mock.calls[0] ?? [];

  const steps = await connection.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(steps.map(({ detail }) => detail).join()).toContain(expectedSearch);
});
