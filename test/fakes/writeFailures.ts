/** Schedules failures for a fake, which calls `countWrite` before each write. */
export function createWriteFailures() {
  const failingWriteNumbers = new Set<number>();
  let writeCount = 0;

  /** Fails one write, counted from now: an `ordinal` of 1 is the next write. */
  function failNthWrite(ordinal: number) {
    failingWriteNumbers.add(writeCount + ordinal);
  }

  return {
    failNthWrite,
    failNextWrite: () => failNthWrite(1),
    /** Includes the writes that failed. */
    getWriteCount: () => writeCount,
    countWrite() {
      writeCount += 1;
      if (failingWriteNumbers.has(writeCount)) {
        throw new Error(`Simulated failure of write ${writeCount}`);
      }
    },
  };
}
