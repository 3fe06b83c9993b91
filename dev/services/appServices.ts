import { setTimeout as sleep } from 'node:timers/promises';
import type { ConcurrentlyCommandInput } from 'concurrently';
import { getOrigin, getPort, LOOPBACK_HOST } from './ports';

const PREVIEW_BUNDLE_PATH = '/dev/main.bundle?platform=web&dev=true';
const POLL_INTERVAL_MS = 2000;

/** Returns the commands of Metro for the phone and of the browser preview. */
export function createAppCommands(): ConcurrentlyCommandInput[] {
  const env = {
    MYNAH_API_URL: process.env.MYNAH_API_URL || getOrigin('API_PORT'),
  };
  return [
    {
      name: 'metro',
      command: `npm run --silent start -- --host ${LOOPBACK_HOST} --port ${getPort('METRO_PORT')} --no-interactive`,
      env,
    },
    {
      name: 'preview',
      command: `npm run --silent preview -- --port ${getPort('PREVIEW_PORT')}`,
      env,
    },
  ];
}

/** Resolves once the preview's bundle is built. Waiting does not keep the process alive. */
export async function waitForPreview(): Promise<void> {
  while (!(await isPreviewReady())) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function isPreviewReady(): Promise<boolean> {
  try {
    const response = await fetch(
      getOrigin('PREVIEW_PORT') + PREVIEW_BUNDLE_PATH,
    );
    await response.body?.cancel();
    return response.ok;
  } catch {
    return false;
  }
}
