import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import {
  ARCHIVE_PAUSES,
  EXTREME_TEXT_HABITS,
  EXTREME_TEXT_SEED,
  RING_SEED,
} from '../support/habit-seeds';
import { captureState } from '../support/screen-state';

captureState('habits-pro', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habits' });
  await expect(getButton(page, /^Read 20 pages, .*31-day streak/)).toBeVisible();
});

captureState('habits-empty', async (page) => {
  await openApp(page, { seed: {}, path: '/habits' });
  await expect(page.getByText('Start with one habit')).toBeVisible();
});

captureState('habits-free-limit', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habits' });
  await expect(page.getByText(/Your free deck is full/)).toBeVisible();
});

captureState('habits-read-only', async (page) => {
  await openApp(page, { scenario: 'lapsed', path: '/habits' });
  await expect(getButton(page, 'Choose four')).toBeVisible();
});

captureState('habits-ring', async (page) => {
  await openApp(page, { seed: RING_SEED, path: '/habits' });
  await expect(getButton(page, 'Settings for Move ring')).toBeVisible();
});

captureState('habits-extreme-text', async (page) => {
  await openApp(page, { seed: EXTREME_TEXT_SEED, path: '/habits' });
  await expect(getButton(page, /1200-day streak/)).toBeVisible();
});

captureState('habits-pause-all', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habits' });
  await getButton(page, 'Pause all').tap();
  await expect(page.getByText('Friday 15 Jan')).toBeVisible();
});

captureState('habits-all-paused', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habits' });
  await getButton(page, 'Pause all').tap();
  await getButton(page, 'Pause').tap();
  await expect(getButton(page, 'Resume all')).toContainText('5 paused');
});

captureState('reorder', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/reorder' });
  await expect(getButton(page, 'Move Swim up')).toBeVisible();
});

captureState('reorder-extreme-text', async (page) => {
  await openApp(page, { seed: EXTREME_TEXT_SEED, path: '/reorder' });
  await expect(getButton(page, /^Move W+ down/)).toBeInViewport();
});

captureState('archived', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/archived' });
  await expect(getButton(page, 'Restore Spanish lesson')).toBeVisible();
});

captureState('archived-free-limit', async (page) => {
  const habits = [
    ...['Walk', 'Read', 'Train', 'Swim'].map((title) => ({ title })),
    ...EXTREME_TEXT_HABITS.map((habit) => ({ ...habit, pauses: ARCHIVE_PAUSES })),
  ];
  await openApp(page, { seed: { habits }, path: '/archived' });
  await expect(page.getByText(/To restore a habit/)).toBeVisible();
});

captureState('archived-empty', async (page) => {
  await openApp(page, { seed: {}, path: '/archived' });
  await expect(page.getByText('Nothing archived')).toBeVisible();
});

captureState('choose-four', async (page) => {
  await openApp(page, { scenario: 'lapsed', path: '/habits' });
  await getButton(page, 'Choose four').tap();
  await expect(page.getByText('4 of 4')).toBeVisible();
});

captureState('choose-four-too-many', async (page) => {
  await openApp(page, {
    seed: { habits: [...EXTREME_TEXT_HABITS, { title: 'Swim' }] },
    path: '/habits',
  });
  await getButton(page, 'Choose four').tap();
  await page.getByRole('checkbox', { name: /^Swim/ }).tap();
  await getButton(page, 'Keep these four').tap();
  await expect(page.getByText('Deselect 1 habit.')).toBeVisible();
});
