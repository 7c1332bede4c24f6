import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { dragTopCard, FOLD_DEVICES, getTopCard, setPosture } from '../support/deck';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const insets = { top: 24, bottom: 20 };

const WINDOWS = {
  tablet: { width: 744, height: 1133, insets },
  'tablet-landscape': { width: 1133, height: 744, insets },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 20 } },
  'split-screen': { width: 412, height: 420, insets: { top: 24, bottom: 0 } },
};

async function openWithDoneCards(page: Page, doneCount: number) {
  await openApp(page, { scenario: 'free' });
  for (let cardIndex = 0; cardIndex < doneCount; cardIndex += 1)
    await getButton(page, 'Done').tap();
}

function capturePosture(
  name: string,
  { posture, doneCount }: { posture: keyof typeof FOLD_DEVICES; doneCount: number },
  reachState: (page: Page) => Promise<void>,
) {
  captureState(
    name,
    async (page) => {
      await openWithDoneCards(page, doneCount);
      await setPosture(page, posture);
      await reachState(page);
    },
    [FOLD_DEVICES[posture]],
  );
}

capturePosture('fold-cover', { posture: 'closed', doneCount: 2 }, async (page) => {
  await expect(getButton(page, 'Menu')).toBeVisible();
});

capturePosture('fold-cover-menu', { posture: 'closed', doneCount: 0 }, async (page) => {
  await getButton(page, 'Menu').tap();
  await expect(getButton(page, 'Settings')).toBeVisible();
});

capturePosture('fold-cover-all-done', { posture: 'closed', doneCount: 4 }, async (page) => {
  await expect(getButton(page, 'Close the day')).toBeVisible();
});

capturePosture('fold-open', { posture: 'open', doneCount: 0 }, async (page) => {
  await expect(page.getByText('Drop here to finish')).toBeVisible();
});

capturePosture('fold-open-dragging', { posture: 'open', doneCount: 2 }, async (page) => {
  await dragTopCard(page, 260);
  await expect(getTopCard(page)).toContainText('Strength training');
});

capturePosture('fold-open-all-done', { posture: 'open', doneCount: 4 }, async (page) => {
  await expect(page.getByText('Fold your phone shut')).toBeVisible();
});

capturePosture('fold-tabletop', { posture: 'openHorizontal', doneCount: 1 }, async (page) => {
  await expect(page.getByText('Drop here to finish')).toBeVisible();
});

for (const [name, device] of Object.entries(WINDOWS)) {
  captureState(
    `today-${name}`,
    async (page) => {
      await openWithDoneCards(page, 1);
      await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
    },
    [device],
  );
}
