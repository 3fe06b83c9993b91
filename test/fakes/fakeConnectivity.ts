type Listener = (isOnline: boolean) => void;

/** Starts online. Once the app is rendered, call `setOnline` inside `act`. */
export function createFakeConnectivity() {
  const listeners = new Set<Listener>();
  let isOnline = true;

  function notifyListeners() {
    listeners.forEach(listener => listener(isOnline));
  }

  return {
    subscribe(listener: Listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    refreshState: async () => notifyListeners(),
    setOnline(value: boolean) {
      isOnline = value;
      notifyListeners();
    },
  };
}
