import type { Page } from '@playwright/test';

import { CELEBRATION_DURATION_MS } from '../../src/domain/milestones';
import { getButton, openApp, type OpenOptions } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const LONG_TITLE_SEED = {
  isPro: true,
  habits: [
    { title: 'W'.repeat(40), sceneId: 'blossom' as const, history: 'x'.repeat(365) },
    { title: 'قراءة عشرين صفحة', sceneId: 'aurora' as const, history: 'x'.repeat(102) },
    { title: '每天阅读二十页 📚', sceneId: 'rooftops' as const, history: 'x'.repeat(9) },
  ],
};

function openTrends(page: Page, options: OpenOptions) {
  return openApp(page, { path: '/trends', ...options });
}

function getChart(page: Page, dayCount: number) {
  return page.getByRole('img', { name: `Last ${dayCount} days` });
}

/** Keeps a timed state on screen: no timer of exactly `durationMs` fires. */
async function disableTimers(page: Page, durationMs: number) {
  await page.addInitScript((disabledDelayMs) => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...parameters: unknown[]) =>
        delayMs === disabledDelayMs ? 0 : startTimer(handler, delayMs, ...parameters),
    });
  }, durationMs);
}

captureState('trends-30-days', async (page) => {
  await openTrends(page, { scenario: 'pro' });
  await expect(getChart(page, 30)).toBeVisible();
});

captureState('trends-365-days', async (page) => {
  await openTrends(page, { scenario: 'pro' });
  await page.getByRole('radio', { name: '365 days' }).tap();
  await expect(getChart(page, 365)).toBeVisible();
});

captureState('trends-selected-day', async (page) => {
  await openTrends(page, { scenario: 'pro' });
  await getChart(page, 30).click({ position: { x: 150, y: 125 } });
  await expect(page.getByText(/^\w{3} \d+ Dec$/)).toBeVisible();
});

captureState('trends-free', async (page) => {
  await openTrends(page, { scenario: 'free' });
  await expect(page.getByText('31 days in a row')).toBeVisible();
});

captureState('trends-no-habits', async (page) => {
  await openTrends(page, { seed: {} });
  await expect(page.getByText('No streaks yet')).toBeVisible();
});

captureState('trends-no-history', async (page) => {
  await openTrends(page, { seed: { isPro: true, habits: [{ title: 'Walk' }] } });
  await expect(page.getByText('Nothing to chart yet')).toBeVisible();
});

captureState('trends-counting', async (page) => {
  await openTrends(page, {
    scenario: 'pro',
    configure: ({ storage }) => {
      const { getItem } = storage;
      storage.getItem = (key) => (key.endsWith('2026-12') ? new Promise(() => {}) : getItem(key));
    },
  });
  await expect(page.getByText('Counting your days…')).toBeVisible();
});

captureState('trends-unreadable', async (page) => {
  await openTrends(page, {
    scenario: 'pro',
    configure: ({ storage }) => storage.setItem('sundeck/months/2026-12', '{'),
  });
  await getButton(page, 'Dismiss').tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

captureState('trends-longest-text', async (page) => {
  await openTrends(page, { seed: LONG_TITLE_SEED });
  await getButton(page, /^每天/).evaluate((row) => row.scrollIntoView());
  await expect(page.getByText('Best: 365 days')).toBeVisible();
});

captureState('history-calendar', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habit/breathe' });
  await getButton(page, 'Previous month').tap();
  await page.getByText('December 2026').evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByRole('checkbox', { name: 'December' })).toHaveCount(31);
});

captureState('history-locked', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/read' });
  await getButton(page, 'Unlock history').scrollIntoViewIfNeeded();
  await expect(page.getByText('Every day so far')).toBeVisible();
});

captureState('milestone-celebration', async (page) => {
  await disableTimers(page, CELEBRATION_DURATION_MS);
  const habits = [
    { title: 'Morning walk', history: 'x'.repeat(29) },
    { title: 'Read', sceneId: 'cabin' as const },
  ];
  await openApp(page, { seed: { isPro: true, habits } });
  await getButton(page, 'Done').tap();
  await expect(page.getByText('30 days in a row', { exact: true })).toBeVisible();
});

captureState('milestone-preview', async (page) => {
  await openTrends(page, { scenario: 'pro' });
  await getButton(page, '30 days, Read 20 pages').tap();
  await expect(getButton(page, 'Share picture')).toBeVisible();
});

captureState('milestone-share-failed', async (page) => {
  await openTrends(page, {
    seed: LONG_TITLE_SEED,
    configure: ({ sharing }) => {
      sharing.shareFile = () => Promise.reject(new Error('No share sheet is available'));
    },
  });
  await getButton(page, 'Share milestone').tap();
  await getButton(page, 'Share picture').tap();
  await expect(page.getByRole('alert')).toContainText('couldn’t be shared');
});

captureState('milestone-none', async (page) => {
  await openApp(page, { seed: { isPro: true }, path: '/milestone' });
  await expect(page.getByText('No milestones yet')).toBeVisible();
});
