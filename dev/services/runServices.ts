import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

/** Runs `commands` with prefixed output, and stops all of them on a signal or when one exits. */
export async function runServices(
  commands: ConcurrentlyCommandInput[],
): Promise<void> {
  try {
    await concurrently(commands, {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
    }).result;
  } catch {
    // concurrently has already printed which command failed.
    process.exitCode = 1;
  }
}
