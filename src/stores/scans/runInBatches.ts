function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Lets touches and rendering run between batches. Stops at the first batch that rejects. */
export async function runInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) {
      await yieldToEventLoop();
    }
    await processBatch(items.slice(start, start + batchSize));
  }
}
