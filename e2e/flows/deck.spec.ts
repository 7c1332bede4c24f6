import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import {
  dragTopCard,
  getTopCard,
  LONGEST_TEXT_SEED,
  readStoredMonth,
  swipeTopCard,
} from '../support/deck';
import { expect, test } from '../support/fixtures';

const seed = { habits: [{ title: 'Walk' }, { title: 'Read' }] };

async function doubleTapButton(page: Page, label: string) {
  await getButton(page, label).dblclick({ delay: 40 });
  // A trial tap waits until the buttons accept input again.
  await getButton(page, /^(Skip|See trends)$/).tap({ trial: true });
}

test('acceptance check 3: a card swiped left reappears after the second, with skipCount 1', async ({
  page,
}) => {
  await openApp(page, { seed });

  await swipeTopCard(page, 'left');
  await expect(getTopCard(page)).toHaveText(/^Read/);
  await swipeTopCard(page, 'right');

  await expect(getTopCard(page)).toHaveText(/^Walk/);
  expect((await readStoredMonth(page)).cards.Walk[8].skipCount).toBe(1);
});

test('a card released below the threshold springs back', async ({ page }) => {
  await openApp(page, { seed });
  const restingBox = await getTopCard(page).boundingBox();

  const touch = await dragTopCard(page, 60);
  await expect.poll(() => getTopCard(page).boundingBox()).not.toEqual(restingBox);
  await touch.release();

  await expect.poll(() => getTopCard(page).boundingBox()).toEqual(restingBox);
  await expect(page.getByText('0 of 2 done')).toBeVisible();
});

test('a tap opens the habit', async ({ page }) => {
  await openApp(page, { seed });

  await getTopCard(page).tap();

  await expect(page).toHaveURL('/habit/Walk');
});

test('Undo puts a swiped card back in its resting position', async ({ page }) => {
  await openApp(page, { seed });
  const restingBox = await getTopCard(page).boundingBox();
  await swipeTopCard(page, 'right');

  await getButton(page, 'Undo').tap();

  await expect(getTopCard(page)).toHaveText(/^Walk/);
  await expect(getTopCard(page)).toHaveCSS('opacity', '1');
  await expect.poll(() => getTopCard(page).boundingBox()).toEqual(restingBox);
});

test('a double tap on Done finishes one card', async ({ page }) => {
  await openApp(page, { seed });

  await doubleTapButton(page, 'Done');

  await expect(page.getByText('1 of 2 done')).toBeVisible();
});

test('a double tap on the last Done does not close the day', async ({ page }) => {
  await openApp(page, { seed: { habits: [{ title: 'Walk' }] } });

  await doubleTapButton(page, 'Done');

  await expect(getButton(page, 'Close the day')).toBeVisible();
});

test('a drag across midnight leaves the new day’s card untouched', async ({ page }) => {
  await openApp(page, { seed });
  const touch = await dragTopCard(page, 160);

  await page.evaluate(() => {
    sundeckServices.clock.setTimestamp(Date.parse('2027-01-08T23:59:59Z'));
    sundeckServices.lifecycle.emitForeground();
  });
  await expect(page.getByRole('heading', { name: 'Saturday' })).toBeVisible();
  await touch.release();
  await getButton(page, 'Skip').tap({ trial: true });

  await expect(getTopCard(page)).toHaveText(/^Walk/);
  await expect(page.getByText('0 of 2 done')).toBeVisible();
});

test('the longest word and line fit the card at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, { seed: LONGEST_TEXT_SEED });

  await expect(page.getByText('W'.repeat(12))).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('laughing too')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});

test('the longest line scrolls inside the card at 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { seed: LONGEST_TEXT_SEED });
  const line = page.getByText('laughing too');
  await expect(line).toHaveCSS('font-size', '15px');

  // A browser has no system font scale.
  await page.addStyleTag({ content: '[data-testid=poster-line] { zoom: 2 }' });
  await getTopCard(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    const [lineBottom, cardBottom] = await Promise.all(
      [line, getTopCard(page)].map((locator) =>
        locator.evaluate((element) => element.getBoundingClientRect().bottom),
      ),
    );
    expect(lineBottom).toBeLessThan(cardBottom);
  }).toPass({ timeout: 15_000 });
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});
