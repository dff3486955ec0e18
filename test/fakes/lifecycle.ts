export function createFakeLifecycle() {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitForeground() {
      for (const listener of listeners) listener();
    },
  };
}
