export function createFakeSecretStorage() {
  const values = new Map<string, string>();

  return {
    getSecret: async (key: string) => values.get(key) ?? null,
    async setSecret(key: string, value: string) {
      if (value === '') {
        throw new Error(`The value of key "${key}" is empty`);
      }
      values.set(key, value);
    },
    async deleteSecret(key: string) {
      values.delete(key);
    },
    listEntries: () => [...values].map(([key, value]) => ({ key, value })),
  };
}
