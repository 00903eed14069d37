import { MAX_FIX_KEY_COUNT } from "@/domain/location/fix-key";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

/** Fewer keys stay in the trip's snapshot, so that most commits need no statement for them. */
export const MIN_BLOCK_KEY_COUNT = 25;

export async function saveFixKeyBlock(transaction: SqlWriter, fixKeys: readonly string[]): Promise<void> {
  await transaction.run("INSERT INTO fixKeyBlocks (fixKeys) VALUES (?)", [fixKeys.join(" ")]);
  await transaction.run("DELETE FROM fixKeyBlocks WHERE id <= last_insert_rowid() - ?", [
    MAX_FIX_KEY_COUNT / MIN_BLOCK_KEY_COUNT,
  ]);
}

/** The newest `MAX_FIX_KEY_COUNT` keys of all blocks, oldest first. */
export async function loadFixKeys(reader: SqlReader): Promise<string[]> {
  const blocks = await reader.query<{ fixKeys: string }>("SELECT fixKeys FROM fixKeyBlocks ORDER BY id");
  return blocks.flatMap(({ fixKeys }) => fixKeys.split(" ")).slice(-MAX_FIX_KEY_COUNT);
}

export async function deleteFixKeys(transaction: SqlWriter): Promise<void> {
  await transaction.run("DELETE FROM fixKeyBlocks");
}
