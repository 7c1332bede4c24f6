import type { Lifecycle } from '@/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  emitForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach((listener) => listener()),
  };
}
