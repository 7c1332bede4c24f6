import type { Page } from '@playwright/test';

import { POSTURE_PRESETS } from '../../dev/fakes/fake-hinge';
import { getButton, openApp } from '../support/app';
import { getTopCard, getTopCardCenter, readStoredMonth, setPosture } from '../support/deck';
import { expect, test } from '../support/fixtures';
import { startTouch } from '../support/touch';

const { fold } = POSTURE_PRESETS.open;
const RESTING_TRANSFORM = 'matrix(1, 0, 0, 1, 0, 0)';

async function openUnfolded(page: Page, preset: 'open' | 'openHorizontal' = 'open') {
  await openApp(page, {
    seed: { habits: [{ title: 'Read', todayCard: { state: 'done' } }, { title: 'Walk' }] },
  });
  await setPosture(page, preset);
  await expect(page.getByText('Drop here to finish')).toBeVisible();
}

async function dragTopCardTo(page: Page, target: { x?: number; y?: number }) {
  const start = await getTopCardCenter(page);
  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, ...target });
  await expect(getTopCard(page)).not.toHaveCSS('transform', RESTING_TRANSFORM);
  return touch;
}

test('acceptance check 11: dragging the last card across the fold and closing the device closes the day', async ({
  page,
}) => {
  await openUnfolded(page);

  const touch = await dragTopCardTo(page, { x: 620 });
  await touch.release();
  await expect(page.getByText('2 of 2 done')).toBeVisible();
  await setPosture(page, 'closed');

  await expect(page.getByText('The day is closed.')).toBeVisible();
  await expect.poll(async () => (await readStoredMonth(page)).days[8]?.closed).toBe(true);
});

test('a release short of the fold finishes nothing', async ({ page }) => {
  await openUnfolded(page);

  const touch = await dragTopCardTo(page, { x: fold.x - 5 });
  await touch.release();

  await expect(getTopCard(page)).toHaveCSS('transform', RESTING_TRANSFORM);
  await expect(page.getByText('1 of 2 done')).toBeVisible();
});

test('folding in mid-drag cancels the drag', async ({ page }) => {
  await openUnfolded(page);
  const touch = await dragTopCardTo(page, { x: 620 });

  await setPosture(page, 'closed');
  await expect(getButton(page, 'Menu')).toBeVisible();
  await touch.release();

  await expect(getTopCard(page)).toHaveCSS('transform', RESTING_TRANSFORM);
  await expect(page.getByRole('img', { name: '1 of 2 done' })).toBeVisible();
});

test('a drag down across a horizontal fold finishes the card', async ({ page }) => {
  await openUnfolded(page, 'openHorizontal');

  const touch = await dragTopCardTo(page, { y: 620 });
  await touch.release();

  await expect(page.getByText('2 of 2 done')).toBeVisible();
});

test('no control is under the hinge', async ({ page }) => {
  await openUnfolded(page);

  const controls = await page
    .locator('[role=button], [role=tab]')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter(({ left, right }) => right > fold.x && left < fold.x + fold.width),
  ).toEqual([]);
});

test('a form is above a horizontal fold, clear of the keyboard', async ({ page }) => {
  await openApp(page, { seed: {}, path: '/name' });

  await setPosture(page, 'openHorizontal');

  await expect
    .poll(() => getButton(page, 'Save').evaluate((button) => button.getBoundingClientRect().bottom))
    .toBeLessThanOrEqual(POSTURE_PRESETS.openHorizontal.fold.y);
});
