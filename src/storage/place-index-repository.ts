import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { METRES_PER_DEGREE } from "@/domain/geo/local-plane";
import { type IndexedPlace, listPlaceNames } from "@/domain/places/place";
import { BASE_DISTANCE_M, MATCH_FACTORS, type PlaceMatch } from "@/domain/places/place-ranking";
import { isAddressQuery, splitSearchTerms } from "@/domain/places/search-terms";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

/** Leaves ten results after the entries of long streets and rivers have been merged. */
const MAX_MATCH_COUNT = 100;
const PLACES_PER_STATEMENT = 100;

const COLUMNS = [
  "kind",
  "name",
  "nameEn",
  "nameFi",
  "nameLatin",
  "distanceFactor",
  "lat",
  "lon",
] as const satisfies (keyof IndexedPlace)[];

/** Each region's index is a file of its own, so that neither indexing nor searching delays a trip's recording. */
export async function createPlaceIndex(transaction: SqlWriter): Promise<void> {
  await transaction.runScript(`
    DROP TABLE IF EXISTS places;
    DROP TABLE IF EXISTS placeTerms;
    CREATE TABLE places (
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      nameEn TEXT,
      nameFi TEXT,
      nameLatin TEXT,
      distanceFactor REAL NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      searchText TEXT NOT NULL
    );
    CREATE VIRTUAL TABLE placeTerms USING fts4(content="", nameTerms, addressTerms);
    CREATE TRIGGER indexPlace AFTER INSERT ON places BEGIN
      INSERT INTO placeTerms (docid, nameTerms, addressTerms)
      VALUES (new.id, iif(new.kind = 'address', '', new.searchText), iif(new.kind = 'address', new.searchText, ''));
    END`);
}

/** "|first name|second name|": the bars let a query recognise the start and the end of each name. */
function createSearchText(place: IndexedPlace): string {
  const names = listPlaceNames(place).map((name) => splitSearchTerms(name).join(" "));
  return `|${names.join("|")}|`;
}

export async function insertPlaces(transaction: SqlWriter, places: IndexedPlace[]): Promise<void> {
  const rowPlaceholders = `(${COLUMNS.map(() => "?").join()}, ?)`;
  for (let index = 0; index < places.length; index += PLACES_PER_STATEMENT) {
    const batch = places.slice(index, index + PLACES_PER_STATEMENT);
    await transaction.run(
      `INSERT INTO places (${COLUMNS.join()}, searchText) VALUES ${batch.map(() => rowPlaceholders).join()}`,
      batch.flatMap((place) => [...COLUMNS.map((column) => place[column]), createSearchText(place)]),
    );
  }
}

/** `terms` comes from `splitSearchTerms`, so it has no query operators. Costs are squared, as SQLite may lack sqrt. */
export function findPlaceMatches(reader: SqlReader, terms: string[], near: Coordinates | null): Promise<PlaceMatch[]> {
  const phrase = terms.join(" ");
  const { lat, lon } = near ?? { lat: 0, lon: 0 };
  const metresPerLatDegree = near ? METRES_PER_DEGREE : 0;
  return reader.query<PlaceMatch>(
    `SELECT ${COLUMNS.join()}, (northM * northM + eastM * eastM + ${BASE_DISTANCE_M ** 2}) * factor * factor AS cost
     FROM (
       SELECT places.*,
         (lat - ?) * ? AS northM,
         (180 - abs(abs(lon - ?) - 180)) * ? AS eastM,
         distanceFactor * CASE
           WHEN instr(searchText, ?) THEN ${MATCH_FACTORS.wholeName}
           WHEN instr(searchText, ?) THEN ${MATCH_FACTORS.namePrefix}
           ELSE ${MATCH_FACTORS.wordPrefixes}
         END AS factor
       FROM placeTerms JOIN places ON id = docid
       WHERE ${isAddressQuery(terms) ? "placeTerms" : "nameTerms"} MATCH ?
     )
     ORDER BY cost, length(name) LIMIT ${MAX_MATCH_COUNT}`,
    [
      lat,
      metresPerLatDegree,
      lon,
      metresPerLatDegree * Math.cos(lat * RADIANS_PER_DEGREE),
      `|${phrase}|`,
      `|${phrase}`,
      terms.map((term) => `${term}*`).join(" "),
    ],
  );
}
