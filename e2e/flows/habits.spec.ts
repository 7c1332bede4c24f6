import type { Locator } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { getTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';
import { startTouch } from '../support/touch';

const DRAG_HANDLE_X = 50;

/** A release in motion starts a fling, and Chromium drops the tap that cancels a fling. */
const REST_DURATION_MS = 200;

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('a habit that is dragged to the top becomes the first card', async ({ page }) => {
  await openApp(page, { scenario: 'free', path: '/habits' });
  await getButton(page, 'Reorder').tap();
  const firstRow = await getCenter(getButton(page, 'Move Morning walk up'));
  const thirdRow = await getCenter(getButton(page, 'Move Strength training up'));

  const touch = await startTouch(page, { x: DRAG_HANDLE_X, y: thirdRow.y });
  await touch.moveTo({ x: DRAG_HANDLE_X, y: firstRow.y });
  await page.waitForTimeout(REST_DURATION_MS);
  await touch.release();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Today' }).tap();

  await expect(getTopCard(page)).toContainText('Strength training');
});

test('Save scrolls the first field error into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { scenario: 'pro', path: '/habit/read/edit' });
  await page.getByLabel('Reason').fill('W'.repeat(141));
  await page.getByLabel('Title').scrollIntoViewIfNeeded();

  await getButton(page, 'Save').tap();

  await expect(page.getByText('Use 140 characters or fewer.')).toBeInViewport();
});

test('the scene picker scrolls to the proposed scene', async ({ page }) => {
  await openApp(page, { seed: {}, path: '/habit/new' });

  await page.getByLabel('Title').fill('Call a friend');

  await expect(page.getByRole('radio', { name: 'Northern lights', checked: true })).toBeInViewport({
    ratio: 1,
  });
});

test('a double tap on Save creates one habit', async ({ page }) => {
  await openApp(page, { seed: {}, path: '/habits' });
  await getButton(page, 'Add habit').tap();
  await page.getByLabel('Title').fill('Swim');

  await getButton(page, 'Save').dblclick();
  await page.goto('/habits');

  await expect(getButton(page, 'Edit Swim')).toHaveCount(1);
});
