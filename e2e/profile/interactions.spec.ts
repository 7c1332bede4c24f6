import type { Page } from '@playwright/test';

import { getMedian } from '../../benchmarks/median';
import { BENCHMARK_DATE, createWorkload } from '../../benchmarks/workloads';
import { getButton, openApp } from '../support/app';
import { dragTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';

// Prints timings and sets no limit on them. It asserts only that each interaction took effect.

const CPU_THROTTLING_RATE = 4;
const RUN_COUNT = 3;
const SETTLE_DURATION_MS = 2500;

/** `prepare` returns the function that ends the gesture. `result` is the text that it leads to. */
const INTERACTIONS = [
  {
    name: 'swipe',
    prepare: async (page) => (await dragTopCard(page, 160)).release,
    result: /^1 of \d+ done$/,
  },
  {
    name: 'open Habits',
    prepare: (page) => prepareTap(page, getTab(page, 'Habits')),
    result: /^\d+ habits$/,
  },
  {
    name: 'open Trends',
    prepare: (page) => prepareTap(page, getTab(page, 'Trends')),
    result: /cards done$/,
  },
  {
    name: 'select 365 days',
    prepare: (page) => prepareTap(page, page.getByText('365 days', { exact: true })),
    result: / of [\d,]{4,} cards done$/,
  },
  {
    name: 'open a habit',
    prepare: (page) => prepareTap(page, getButton(page, /^Habit \d+,/).first()),
    result: /^Best streak$/,
  },
  {
    name: 'go back',
    prepare: (page) => prepareTap(page, getButton(page, 'Back')),
    result: /^Milestones$/,
  },
  {
    name: 'return to Today',
    prepare: (page) => prepareTap(page, getTab(page, 'Today')),
    result: /^Thursday$/,
  },
  {
    name: 'swipe with every tab mounted',
    prepare: async (page) => (await dragTopCard(page, 160)).release,
    result: /^2 of \d+ done$/,
  },
];

for (const [habitCount, yearCount] of [
  [4, 1],
  [40, 10],
]) {
  test(`${habitCount} habits × ${yearCount} years`, async ({ page }) => {
    test.setTimeout(900_000);
    await openWorkload(page, { habitCount, yearCount, hasUnbrokenStreaks: false });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

    const samples = INTERACTIONS.map(() => []);
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
      await page.goto('/');
      await expect(page.getByText(`0 of ${habitCount} done`)).toBeVisible();
      await page.waitForTimeout(SETTLE_DURATION_MS);
      for (const [index, { prepare, result }] of INTERACTIONS.entries()) {
        samples[index].push(await measureInteraction(page, await prepare(page)));
        await expect(page.getByText(result)).toBeVisible();
      }
    }

    const rows = INTERACTIONS.map(({ name }, index) => ({
      name,
      responseMs: getMedian(samples[index].map((sample) => sample.responseMs)),
      longestTaskMs: getMedian(samples[index].map((sample) => sample.longestTaskMs)),
      longTaskTotalMs: getMedian(samples[index].map((sample) => sample.longTaskTotalMs)),
    }));
    console.table(rows);
  });
}

/** The history exceeds a browser's storage quota, so the page holds it in memory. */
async function openWorkload(page: Page, size) {
  const { storageItems } = await createWorkload(size);
  await page.route('/workload.json', (route) => route.fulfill({ json: [...storageItems] }));
  await openApp(page, {
    timestamp: Date.parse(`${BENCHMARK_DATE}T09:00:00Z`),
    configure: async (services) => {
      const items = new Map(await (await fetch('/workload.json')).json());
      services.billing.setState({ ownedPlan: 'yearly' });
      services.storage = {
        // A native read resolves in a later macrotask.
        getItem: (key) => scheduler.postTask(() => items.get(key) ?? null),
        getAllKeys: async () => [...items.keys()],
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async (key) => void items.delete(key),
      };
    },
  });
}

function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

/** Finds the position first, so that the locator's own work in the page is not measured. */
async function prepareTap(page: Page, locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return () => page.touchscreen.tap(x + width / 2, y + height / 2);
}

/** `responseMs` is the browser's duration from the input to the next paint. */
async function measureInteraction(page: Page, endGesture) {
  const entriesHandle = await page.evaluateHandle(() => {
    const entries = [];
    const observer = new PerformanceObserver((list) => entries.push(...list.getEntries()));
    observer.observe({ type: 'longtask' });
    observer.observe({ type: 'event', durationThreshold: 16 });
    return entries;
  });
  await endGesture();
  await page.waitForTimeout(SETTLE_DURATION_MS);

  const entries = await entriesHandle.evaluate((list) => list.map((entry) => entry.toJSON()));
  const getDurations = (type) =>
    entries.filter((entry) => entry.entryType === type).map((entry) => entry.duration);
  return {
    responseMs: Math.max(0, ...getDurations('event')),
    longestTaskMs: Math.max(0, ...getDurations('longtask')),
    longTaskTotalMs: getDurations('longtask').reduce((total, duration) => total + duration, 0),
  };
}
