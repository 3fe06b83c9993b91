import type { WebResources } from '../webTypes';

export function createWebResources(): WebResources {
  return {
    // Many file hosts refuse HEAD, and React Native's `fetch` resolves only after the whole body.
    getContentType: (url, timeoutMs) =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.open('GET', url);
        request.setRequestHeader('Accept', 'text/html,*/*;q=0.8');
        request.withCredentials = false;
        request.timeout = timeoutMs;
        request.onreadystatechange = () => {
          if (request.readyState === request.HEADERS_RECEIVED) {
            resolve(
              request.status === 200
                ? request.getResponseHeader('Content-Type')
                : null,
            );
            request.abort();
          } else if (request.readyState === request.DONE) {
            resolve(null);
          }
        };
        request.send();
      }),
  };
}
