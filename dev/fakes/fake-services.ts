import type { Clock } from '@/services/clock';

import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeCompanions, type FakeCompanions } from './fake-companions';
import { createFakeHinge, type FakeHinge } from './fake-hinge';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakeSync, type FakeSync } from './fake-sync';
import { createFakeHealth, type FakeHealth } from '../../test/fakes/fake-health';

/** The stand-ins that the dev entry, the tests and the benchmark all use. */
export interface FakeServices {
  lifecycle: FakeLifecycle;
  billing: FakeBilling;
  health: FakeHealth;
  hinge: FakeHinge;
  companions: FakeCompanions;
  sync: FakeSync;
}

export function createFakeServices(clock: Clock): FakeServices {
  return {
    lifecycle: createFakeLifecycle(),
    billing: createFakeBilling(),
    health: createFakeHealth(clock),
    hinge: createFakeHinge(clock),
    companions: createFakeCompanions(),
    sync: createFakeSync(),
  };
}
