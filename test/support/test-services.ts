import type { Services } from '@/services/services';

import { createFakeLifecycle } from '../../dev/fakes/fake-lifecycle';
import { createFakeClock } from '../fakes/fake-clock';
import { createMemoryStorage } from '../fakes/memory-storage';

/** `idPrefix` keeps the ids of several simulated devices apart. */
export function createTestServices({ clock = createFakeClock(), idPrefix = 'id' } = {}) {
  let idCount = 0;
  const entries: { message: string; error: unknown }[] = [];
  const services = {
    clock,
    storage: createMemoryStorage(),
    lifecycle: createFakeLifecycle(),
    idGenerator: { createId: () => `${idPrefix}-${++idCount}` },
    logger: {
      entries,
      logError: (message: string, error: unknown) => void entries.push({ message, error }),
    },
  };
  return services satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
