import { Platform } from 'react-native';

import type { Timestamp } from '@/domain/dates';

import type { DevServices } from './dev-services';
import type { SeedData } from './scenarios/seed-data';

export interface LaunchOptions {
  scenario?: string;
  seed?: SeedData;
  timestamp?: Timestamp;
  isDevPanelHidden?: boolean;
}

declare global {
  /** A browser test sets these two before the page loads. */
  var sundeckLaunchOptions: LaunchOptions | undefined;
  var configureSundeckServices: ((services: DevServices) => unknown) | undefined;
  /** The running app's services, for browser tests and the developer console. */
  var sundeckServices: DevServices;
}

/** Removes `?scenario=` from the address, so that a reload keeps the changes made since. */
function consumeScenarioParameter(): string | undefined {
  if (Platform.OS !== 'web') return undefined;

  const url = new URL(window.location.href);
  const scenario = url.searchParams.get('scenario') ?? undefined;
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return scenario;
}

export const LAUNCH_OPTIONS: LaunchOptions = {
  scenario: consumeScenarioParameter(),
  ...globalThis.sundeckLaunchOptions,
};
