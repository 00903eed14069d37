import type { IndexedPlace } from "@/domain/places/place";
import type { SqlDatabase } from "@/ports/sql-database";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";
import { createPlaceIndex, findPlaceMatches, insertPlaces } from "../place-index-repository";

const PEAK: IndexedPlace = {
  kind: "peak",
  name: "Saana",
  nameEn: null,
  nameFi: null,
  nameLatin: null,
  distanceFactor: 2,
  lat: 69.0434567,
  lon: 20.8512345,
};

let database: SqlDatabase;
beforeEach(async () => {
  database = await openSqlJsDatabase();
  await createPlaceIndex(database);
});

it.each<[string, Partial<IndexedPlace>]>([
  ["coordinates with seven decimals", { lat: -85.0511287, lon: -179.9999999 }],
  ["a name with JSON syntax", { name: 'Saana "\\n", ["🏕"]' }],
  ["names that look like other types", { nameEn: "null", nameFi: "007", nameLatin: "[1]" }],
])("returns a place with %s unchanged", async (_description, fields) => {
  const place = { ...PEAK, ...fields };

  await insertPlaces(database, [place]);

  expect(await findPlaceMatches(database, ["saana"], null)).toMatchObject([place]);
});

it("finds the places of each of several insertions", async () => {
  for (const places of [[PEAK, PEAK], [], [PEAK]]) await insertPlaces(database, places);

  expect(await findPlaceMatches(database, ["saana"], null)).toHaveLength(3);
});
