import type { YieldOrAbort } from "./graph";

/** A few milliseconds of work on a phone, where an item is a feature, a line or an edge. */
const BATCH_SIZE = 150;

export async function processInBatches<Item>(
  items: Item[],
  yieldOrAbort: YieldOrAbort,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await yieldOrAbort();
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach(processItem);
  }
}
