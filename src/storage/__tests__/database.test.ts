import { openAppDatabase, UnsupportedSchemaError } from "@/storage/app-database";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

const CREATE_ITEMS = "CREATE TABLE items (name TEXT)";
const ADD_SIZE_COLUMN = "ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 7";

async function openItemDatabase() {
  const connection = await openSqlJsDatabase();
  const database = await openAppDatabase(connection, [CREATE_ITEMS]);
  const insertItem = (name: string) =>
    database.runTransaction((transaction) => transaction.run("INSERT INTO items VALUES (?)", [name]));
  return { connection, database, insertItem };
}

describe("migrations", () => {
  it("applies only the missing migrations and keeps the rows", async () => {
    const { connection, insertItem } = await openItemDatabase();
    await insertItem("tent");

    const database = await openAppDatabase(await openSqlJsDatabase(connection.exportBytes()), [
      CREATE_ITEMS,
      ADD_SIZE_COLUMN,
    ]);

    expect(await database.query("SELECT * FROM items")).toEqual([{ name: "tent", size: 7 }]);
  });

  it("keeps the previous version when a migration fails", async () => {
    const { connection } = await openItemDatabase();

    await expect(openAppDatabase(connection, [CREATE_ITEMS, `${ADD_SIZE_COLUMN}; INVALID`])).rejects.toThrow(
      "syntax error",
    );

    expect(await connection.query("SELECT name FROM pragma_table_info('items')")).toEqual([{ name: "name" }]);
    expect(await connection.query("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
  });

  it("refuses a database from a newer version", async () => {
    const { connection } = await openItemDatabase();

    await expect(openAppDatabase(connection, [])).rejects.toThrow(UnsupportedSchemaError);
  });
});

describe("a deletion", () => {
  const INSERT_MEGABYTES = "INSERT INTO items VALUES (zeroblob(? * 1000000))";

  async function openWithoutAutoVacuum(megabyteCount: number) {
    const connection = await openSqlJsDatabase();
    await connection.runScript(`${CREATE_ITEMS}; PRAGMA user_version = 1`);
    await connection.run(INSERT_MEGABYTES, [megabyteCount]);
    return connection;
  }

  it("leaves no readable text in the file", async () => {
    const { connection, insertItem } = await openItemDatabase();
    await insertItem("Cloudberry bog");

    await connection.run("DELETE FROM items");

    expect(Buffer.from(connection.exportBytes()).toString()).not.toContain("berry bog");
  });

  it("shrinks a new database", async () => {
    const { connection } = await openItemDatabase();
    await connection.run(INSERT_MEGABYTES, [1]);

    await connection.run("DELETE FROM items");

    expect(connection.exportBytes().length).toBeLessThan(100_000);
  });

  it.each([
    [20, true],
    [21, false],
  ])("in a %d MB database of an earlier version, shrinks it: %s", async (megabyteCount, expected) => {
    const connection = await openWithoutAutoVacuum(megabyteCount);
    await openAppDatabase(connection, [CREATE_ITEMS]);

    await connection.run("DELETE FROM items");

    expect(connection.exportBytes().length < 100_000).toBe(expected);
  });
});

describe("runTransaction", () => {
  it("hides uncommitted rows from a concurrent query", async () => {
    const { database } = await openItemDatabase();
    const failingWrite = database.runTransaction(async (transaction) => {
      await transaction.run("INSERT INTO items VALUES ('tent')");
      throw new Error("write failed");
    });

    const [, readResult] = await Promise.allSettled([failingWrite, database.query("SELECT * FROM items")]);

    expect(readResult).toEqual({ status: "fulfilled", value: [] });
  });

  it("accepts a new transaction after a failed commit", async () => {
    const { connection, database, insertItem } = await openItemDatabase();
    connection.setDiskFull(true);
    await expect(insertItem("tent")).rejects.toThrow("disk is full");
    connection.setDiskFull(false);

    await insertItem("stove");

    expect(await database.query("SELECT * FROM items")).toEqual([{ name: "stove" }]);
  });
});
