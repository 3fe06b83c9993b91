/** AsyncStorage binds each key of a call to one SQLite statement. */
export const MAX_BATCH_SIZE = 500;

/** Packs `groups` in order into batches of at most MAX_BATCH_SIZE items, splitting no group. */
export function packBatches<Item>(groups: Item[][]): Item[][] {
  const batches: Item[][] = [];
  for (const group of groups) {
    if (group.length > MAX_BATCH_SIZE) {
      throw new RangeError(
        `Group has ${group.length} items; the limit is ${MAX_BATCH_SIZE}`,
      );
    }
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length + group.length <= MAX_BATCH_SIZE) {
      lastBatch.push(...group);
    } else {
      batches.push([...group]);
    }
  }
  return batches;
}

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return packBatches(items.map(item => [item]));
}
