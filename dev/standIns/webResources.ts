import type { WebResources } from '../../src/services/webTypes';
import { callBrowserRoute } from './browserClient';

export function createWebResources(): WebResources {
  return {
    async getContentType(url, timeoutMs) {
      const response = await callBrowserRoute('content-type', {
        url,
        timeoutMs,
      });
      return response.json();
    },
  };
}
