export function createListeners<Listener>() {
  const listeners = new Set<Listener>();
  return {
    /** Returns the function that removes the listener. */
    add: (listener: Listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    all: () => [...listeners],
  };
}
