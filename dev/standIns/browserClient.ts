/** Calls a route of dev/previewServer/browserRoutes.ts. */
export async function callBrowserRoute(
  routeName: 'content-type' | 'load' | 'print',
  body: object,
  signal?: AbortSignal,
): Promise<Response> {
  const response = await fetch(`/browser/${routeName}`, {
    method: 'POST',
    body: JSON.stringify(body),
    signal,
  });
  if (!response.ok) {
    throw new Error(`/browser/${routeName} returned status ${response.status}`);
  }
  return response;
}
