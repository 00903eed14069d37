import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { METRES_PER_DEGREE } from "@/domain/geo/local-plane";
import { type IndexedPlace, listPlaceNames } from "@/domain/places/place";
import { BASE_DISTANCE_M, MATCH_FACTORS, type PlaceMatch } from "@/domain/places/place-ranking";
import { isAddressQuery, splitSearchTerms } from "@/domain/places/search-terms";
import type { SqlReader, SqlValue, SqlWriter } from "@/ports/sql-database";

/** Leaves ten results after the entries of long streets and rivers have been merged. */
const MAX_MATCH_COUNT = 100;
const PLACES_PER_STATEMENT = 200;
/** About 1 cm, at which a coordinate fits in 4 bytes. */
const UNITS_PER_DEGREE = 1e7;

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

/**
 * Each region's index is a file of its own, so that neither indexing nor searching delays a trip's recording. An index is
 * never migrated: those of versions 1.0 and 1.1 store `lat` and `lon`, and lack `latUnits` and `lonUnits`.
 */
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
      latUnits INTEGER NOT NULL,
      lonUnits INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      lat REAL AS (CAST(latUnits AS REAL) / ${UNITS_PER_DEGREE}),
      lon REAL AS (CAST(lonUnits AS REAL) / ${UNITS_PER_DEGREE})
    );
    -- matchinfo=fts3 omits each row's word counts, which ranking does not use.
    CREATE VIRTUAL TABLE placeTerms USING fts4(content="", matchinfo=fts3, nameTerms, addressTerms)`);
}

/** "|first name|second name|": the bars let a query recognise the start and the end of each name. */
function createSearchText(place: IndexedPlace): string {
  const names = listPlaceNames(place).map((name) => splitSearchTerms(name).join(" "));
  return `|${names.join("|")}|`;
}

/** The stored columns of `places` after `id`, in order. */
function createPlaceRow(place: IndexedPlace): SqlValue[] {
  return [
    place.kind,
    place.name,
    place.nameEn,
    place.nameFi,
    place.nameLatin,
    place.distanceFactor,
    Math.round(place.lat * UNITS_PER_DEGREE),
    Math.round(place.lon * UNITS_PER_DEGREE),
    createSearchText(place),
  ];
}

export async function insertPlaces(transaction: SqlWriter, places: IndexedPlace[]): Promise<void> {
  // The rows are one JSON parameter, because expo-sqlite converts each parameter on the JS thread.
  for (let index = 0; index < places.length; index += PLACES_PER_STATEMENT) {
    await transaction.run(
      `INSERT INTO places
       SELECT NULL, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7, value->>8
       FROM json_each(?)`,
      [JSON.stringify(places.slice(index, index + PLACES_PER_STATEMENT).map(createPlaceRow))],
    );
  }
  // One statement, because FTS writes a segment for each.
  await transaction.run(
    `INSERT INTO placeTerms (docid, nameTerms, addressTerms)
     SELECT id, iif(kind = 'address', '', searchText), iif(kind = 'address', searchText, '')
     FROM places WHERE id > (SELECT max(id) FROM places) - ?`,
    [places.length],
  );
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
