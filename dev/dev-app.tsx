import { useEffect, useState, type ReactNode } from 'react';

import { App } from '@/app-root';
import { AppThemeProvider } from '@/hooks/use-theme';

import type { DevServices } from './dev-services';
import { persistFakeBilling } from './fakes/fake-billing';
import { LAUNCH_OPTIONS } from './launch-options';
import { DevPanel } from './panel/dev-panel';
import { loadScenario, loadSeed } from './scenarios/load-scenario';

async function applyLaunchOptions(services: DevServices): Promise<void> {
  const { scenario, seed, timestamp } = LAUNCH_OPTIONS;
  await persistFakeBilling(services.billing, services.storage);
  if (timestamp !== undefined) services.clock.setTimestamp(timestamp);
  if (scenario) await loadScenario(services, scenario);
  if (seed) await loadSeed(services, seed);
  await globalThis.configureSundeckServices?.(services);
}

/** The production root with stand-ins, and the panel that controls them. */
export function DevApp({ services }: { services: DevServices }): ReactNode {
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    void applyLaunchOptions(services).finally(() => setIsRunning(true));
  }, [services]);

  async function relaunchApp(scenario?: string): Promise<void> {
    setIsRunning(false);
    // The app unmounts, and stops its effects, before its storage is replaced.
    await new Promise((resolve) => setTimeout(resolve, 100));
    if (scenario) await loadScenario(services, scenario);
    setIsRunning(true);
  }

  if (!isRunning) return null;
  return (
    <>
      <App services={services} />
      {!LAUNCH_OPTIONS.isDevPanelHidden && (
        <AppThemeProvider>
          <DevPanel services={services} onRelaunch={relaunchApp} />
        </AppThemeProvider>
      )}
    </>
  );
}
