import type { Page } from '@playwright/test';

import { toWeekdayMask } from '@/domain/weekdays';

import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedData, SeedHabit } from '../../dev/scenarios/seed-data';
import { getButton, openApp, type OpenOptions } from '../support/app';
import { dragTopCard, getTopCard, LONGEST_TEXT_SEED, swipeTopCard } from '../support/deck';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const WALK: SeedHabit = { title: 'Morning walk', word: 'Walk', history: 'xxxxxxxxxxxx' };

const RING_SEED: SeedData = {
  isPro: true,
  habits: [buildRingHabit('ring_move', { history: 'xxxxxxxxx' })],
  deviceValues: { health: buildHealthState(['ring_move']) },
};

function captureLaunch(name: string, options: OpenOptions, expectedText: string) {
  captureState(name, async (page) => {
    await openApp(page, options);
    await expect(page.getByText(expectedText).first()).toBeVisible();
  });
}

async function openRingCard(page: Page) {
  await openApp(page, {
    seed: RING_SEED,
    configure: ({ health }) => health.setActivity({ steps: 6240, move: 360 }),
  });
  await expect(getTopCard(page)).toContainText('360 of 500 kcal');
}

captureState('today', async (page) => {
  await openApp(page, { scenario: 'free' });
  await expect(getTopCard(page)).toContainText('Morning walk');
});

captureState('today-dragging-right', async (page) => {
  await openApp(page, { scenario: 'pro' });
  await getButton(page, 'Done').tap();
  await expect(getTopCard(page)).toContainText('Read 20 pages');
  await dragTopCard(page, 125, -10);
});

captureState('today-dragging-left', async (page) => {
  await openApp(page, { scenario: 'free' });
  await dragTopCard(page, -125);
  await expect(getTopCard(page)).toContainText('Morning walk');
});

captureState('today-all-done', async (page) => {
  await openApp(page, { scenario: 'free' });
  for (let cardIndex = 0; cardIndex < 4; cardIndex += 1) await getButton(page, 'Done').tap();
  await expect(page.getByText('That’s the deck, Maya.')).toBeVisible();
});

captureLaunch(
  'today-only-card-done',
  { seed: { habits: [{ ...WALK, todayCard: { state: 'done' } }] } },
  '1 of 1 done',
);

captureState('today-close-confirmation', async (page) => {
  await openApp(page, { scenario: 'free' });
  await getButton(page, 'Close the day').tap();
  await expect(page.getByText('4 cards will count as missed.')).toBeVisible();
});

captureState('today-closed-with-misses', async (page) => {
  await openApp(page, { scenario: 'free' });
  for (const label of ['Done', 'Done', 'Close the day', 'Close anyway']) {
    await getButton(page, label).tap();
  }
  await expect(page.getByText('2 cards missed.')).toBeVisible();
});

captureLaunch('today-empty', { seed: {} }, 'Your deck is empty');

captureLaunch(
  'today-rest-day',
  { seed: { habits: [{ ...WALK, weekdays: toWeekdayMask([1]) }] } },
  'Nothing is due today',
);

captureLaunch(
  'today-all-paused',
  {
    seed: {
      habits: [
        { ...WALK, pauses: [{ cause: 'pause', fromDate: '2027-01-08', toDate: '2027-01-18' }] },
      ],
    },
  },
  'Everything is paused',
);

captureState('today-skip-hint', async (page) => {
  await openApp(page, { scenario: 'free' });
  await getButton(page, 'Skip').tap();
  await expect(page.getByText('Skipped cards come back.')).toBeVisible();
});

captureLaunch(
  'today-nag',
  {
    seed: {
      isPro: true,
      profile: { voice: 'savage' },
      habits: [
        { title: 'Stretch', sceneId: 'blossom', todayCard: { state: 'skipped', skipCount: 3 } },
      ],
    },
  },
  'Skipped 3 times',
);

captureLaunch('today-choose-four', { scenario: 'lapsed' }, 'Choose four habits');

captureState('today-ring', openRingCard);

captureState('today-ring-refused', async (page) => {
  await openRingCard(page);
  await swipeTopCard(page, 'right');
  await expect(getButton(page, 'Dismiss')).toBeVisible();
});

captureLaunch(
  'today-ring-without-permission',
  { seed: RING_SEED, configure: ({ health }) => (health.permission = 'denied') },
  'Connect health data in Settings',
);

captureLaunch(
  'today-longest-text',
  { seed: LONGEST_TEXT_SEED, timestamp: Date.parse('2027-09-29T09:41:00Z') },
  'laughing too',
);

captureLaunch(
  'today-chinese',
  {
    seed: {
      profile: { firstName: '小雨' },
      habits: [{ title: '每天早上起床以后喝一杯水', sceneId: 'falls' }],
    },
  },
  '小雨',
);

captureLaunch(
  'today-mixed-scripts',
  {
    seed: {
      isPro: true,
      profile: { firstName: 'نور' },
      habits: ['🏃🏽‍♀️'.repeat(12), 'القراءة يومي', '喝水', 'Ängste Ỗgjy', 'W'.repeat(12)].map(
        (title) => ({
          title,
          sceneId: 'orchard',
          todayCard: { state: 'done' },
        }),
      ),
    },
  },
  '5 of 5 done',
);
