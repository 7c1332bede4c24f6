import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { FOLD_DEVICES, setPosture } from '../support/deck';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const POSTURES_BY_NAME = { cover: 'closed', open: 'open', tabletop: 'openHorizontal' } as const;

for (const [postureName, posture] of Object.entries(POSTURES_BY_NAME)) {
  function capturePage(name: string, path: string, reachState: (page: Page) => Promise<void>) {
    captureState(
      `fold-${postureName}-${name}`,
      async (page) => {
        await openApp(page, { scenario: 'pro', path });
        await setPosture(page, posture);
        await reachState(page);
      },
      [FOLD_DEVICES[posture]],
    );
  }

  capturePage('habits', '/habits', async (page) => {
    await expect(page.getByRole('heading', { name: 'Habits', exact: true })).toBeVisible();
  });

  capturePage('settings', '/settings', async (page) => {
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  capturePage('sheet', '/name', async (page) => {
    await page.getByLabel('First name').fill('Noor');
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Discard')).toBeVisible();
  });
}
