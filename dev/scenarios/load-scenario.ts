import type { Services } from '@/services/services';
import { readClock } from '@/stores/runtime';

import { SCENARIOS } from './scenarios';
import { writeSeedData, type SeedData } from './seed-data';
import type { FakeServices } from '../fakes/fake-services';

/** Replaces the app's stored data, and makes the fake store agree. Null is a fresh install. */
export async function loadSeed(
  services: Services & FakeServices,
  seed: SeedData | null,
): Promise<void> {
  const { storage, billing } = services;
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith('sundeck/')) await storage.removeItem(key);
  }
  billing.setState({ ownedPlan: seed?.isPro ? 'yearly' : null });
  if (seed) await writeSeedData(services, seed);
}

export async function loadScenario(services: Services & FakeServices, name: string): Promise<void> {
  const buildSeed = SCENARIOS[name];
  if (!buildSeed) {
    throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(', ')}`);
  }
  await loadSeed(services, buildSeed(readClock(services.clock)));
}
