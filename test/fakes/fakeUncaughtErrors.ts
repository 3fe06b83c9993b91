type Listener = (error: unknown) => Promise<void>;

export function createFakeUncaughtErrors() {
  const listeners = new Set<Listener>();
  return {
    subscribe(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitError: (error: unknown) =>
      Promise.all([...listeners].map(listener => listener(error))),
  };
}
