const BATCH_SIZE = 50;

/** Yields to the event loop between batches, so that progress can be drawn. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<void> | void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (
    let startIndex = 0;
    startIndex < items.length;
    startIndex += BATCH_SIZE
  ) {
    if (startIndex > 0) {
      onProgress(startIndex / items.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await Promise.all(batch.map(item => Promise.resolve(processItem(item))));
  }
}
