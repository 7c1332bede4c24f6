import type { Page } from '@playwright/test';

import type { DevServices } from '../../dev/dev-services';
import type { LaunchOptions } from '../../dev/launch-options';

/** A Friday morning. */
const DEFAULT_TIMESTAMP = Date.parse('2027-01-08T09:41:00Z');

export interface OpenOptions extends LaunchOptions {
  path?: string;
  /** Runs in the page before the app launches, so it cannot use variables of the test. */
  configure?: (services: DevServices) => unknown;
}

/** Opens the preview. A later `page.reload()` relaunches it on the data that it has stored. */
export async function openApp(page: Page, { path = '/', configure, ...options }: OpenOptions = {}) {
  await page.addInitScript(
    ({ scenario, seed, ...everyLaunchOptions }) => {
      const isRelaunch = sessionStorage.getItem('hasLaunched') !== null;
      sessionStorage.setItem('hasLaunched', 'true');
      const hasData = !isRelaunch && (scenario || seed);
      globalThis.sundeckLaunchOptions = {
        ...everyLaunchOptions,
        ...(hasData && { scenario, seed }),
      };
    },
    { timestamp: DEFAULT_TIMESTAMP, isDevPanelHidden: true, ...options },
  );
  if (configure) await page.addInitScript(`globalThis.configureSundeckServices = ${configure}`);
  await page.goto(path);
  await page.waitForFunction(() => document.body.innerText.trim() !== '', null, {
    timeout: 60_000,
  });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
