/** Every URL is an HTML page until `setContentType` is called. */
export function createFakeWebResources() {
  let contentType: string | null = 'text/html; charset=utf-8';
  return {
    getContentType: async () => contentType,
    setContentType(value: string | null) {
      contentType = value;
    },
  };
}
