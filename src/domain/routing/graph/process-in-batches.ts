import type { Checkpoint } from "./graph";

/** A few milliseconds of work on a phone, where an item is a feature, a line or an edge. */
const BATCH_SIZE = 150;

export async function processInBatches<Item>(
  items: Item[],
  passCheckpoint: Checkpoint,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await passCheckpoint();
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach(processItem);
  }
}
