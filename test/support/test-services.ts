import type { Services } from '@/services/services';

import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeFiles } from '../fakes/fake-files';
import { createFakeSharing } from '../fakes/fake-sharing';
import { FakeTimePicker } from '../fakes/fake-time-picker';
import { createMemoryStorage } from '../fakes/memory-storage';

/** `idPrefix` keeps the ids of several simulated devices apart. */
export function createTestServices({ clock = createFakeClock(), idPrefix = 'id' } = {}) {
  let idCount = 0;
  const entries: { message: string; error: unknown }[] = [];
  const services = {
    ...createFakeServices(clock),
    clock,
    storage: createMemoryStorage(),
    notifications: createFakeNotifications(clock),
    TimePicker: FakeTimePicker,
    files: createFakeFiles(),
    sharing: createFakeSharing(),
    idGenerator: { createId: () => `${idPrefix}-${++idCount}` },
    logger: {
      entries,
      logError: (message: string, error: unknown) => void entries.push({ message, error }),
    },
  };
  return services satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
