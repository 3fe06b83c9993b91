import { useEffect, useEffectEvent } from 'react';
import type { PageLoaderProps } from '../../src/services/webTypes';
import type { PageEvent } from '../previewServer/browserRoutes';
import { callBrowserRoute } from './browserClient';

/** Loads the page in the preview server's Chromium, which closes it when the request is aborted. */
export function PageLoader({
  url,
  viewport,
  script,
  onMessage,
  onFailure,
}: PageLoaderProps): null {
  const handleEvent = useEffectEvent((event: PageEvent) =>
    'message' in event ? onMessage(event.message) : onFailure(event.failure),
  );

  useEffect(() => {
    const controller = new AbortController();
    callBrowserRoute('load', { url, viewport, script }, controller.signal)
      .then(response =>
        readLines(response, line => handleEvent(JSON.parse(line))),
      )
      .catch(() => {
        if (!controller.signal.aborted) {
          handleEvent({ failure: { type: 'network' } });
        }
      });
    return () => controller.abort();
  }, [url, viewport, script]);

  return null;
}

async function readLines(
  response: Response,
  onLine: (line: string) => void,
): Promise<void> {
  const reader = response.body
    ?.pipeThrough(new TextDecoderStream())
    .getReader();
  let partialLine = '';
  while (reader) {
    const { done, value } = await reader.read();
    if (done) {
      return;
    }
    const lines = (partialLine + value).split('\n');
    partialLine = lines.pop() ?? '';
    lines.forEach(onLine);
  }
}
