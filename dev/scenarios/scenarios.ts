import { addDays, type LocalDate } from '@/domain/dates';
import { SCENE_IDS } from '@/domain/scenes';
import { toWeekdayMask } from '@/domain/weekdays';
import type { ClockReading } from '@/stores/app-state';

import { generateHistory } from './generated-history';
import type { SeedData, SeedHabit } from './seed-data';

const MONDAY_WEDNESDAY_FRIDAY = toWeekdayMask([1, 3, 5]);

/** One for each of `SCENE_IDS`. */
const WORDS = [
  'Walk',
  'Train',
  'Breathe',
  'Drink',
  'Eat well',
  'Focus',
  'Read',
  'Run',
  'Sleep',
  'Stretch',
  'Learn',
  'Connect',
];

function buildFourHabits(today: LocalDate, dayCount: number): SeedHabit[] {
  return [
    {
      id: 'walk',
      title: 'Morning walk',
      word: 'Walk',
      sceneId: 'trail',
      reminderTime: '07:30',
      history: generateHistory(today, { dayCount, streak: 12 }),
    },
    {
      id: 'read',
      title: 'Read 20 pages',
      word: 'Read',
      sceneId: 'cabin',
      history: generateHistory(today, { dayCount: dayCount - 3, streak: 31, missRate: 0.07 }),
    },
    {
      id: 'train',
      title: 'Strength training',
      word: 'Train',
      sceneId: 'summit',
      weekdays: MONDAY_WEDNESDAY_FRIDAY,
      history: generateHistory(today, {
        dayCount: dayCount - 7,
        weekdays: MONDAY_WEDNESDAY_FRIDAY,
        streak: 8,
      }),
    },
    {
      id: 'breathe',
      title: 'Ten quiet minutes',
      word: 'Breathe',
      sceneId: 'lake',
      history: generateHistory(today, { dayCount: dayCount - 20, streak: 4, missRate: 0.25 }),
    },
  ];
}

function buildFreeSeed({ today }: ClockReading): SeedData {
  return { habits: buildFourHabits(today, 60) };
}

function buildProSeed({ today }: ClockReading): SeedData {
  const linksByTitle: Record<string, Partial<SeedHabit>> = {
    'Morning walk': { personId: 'Miso' },
    'Read 20 pages': { personId: 'Sam', reason: 'So bedtime stories never run out.' },
  };
  return {
    isPro: true,
    profile: { personalWord: 'Steady' },
    people: [
      { name: 'Alex', relation: 'partner' },
      { name: 'Sam', relation: 'child' },
      { name: 'Miso', relation: 'pet' },
    ],
    goals: ['To hike the whole ridge in June.', 'To have energy left at six o’clock.'],
    habits: [
      ...buildFourHabits(today, 400).map((habit) => ({ ...habit, ...linksByTitle[habit.title] })),
      {
        id: 'swim',
        title: 'Swim',
        sceneId: 'coast',
        history: `${generateHistory(today, { dayCount: 40, streak: 6 })}-----`,
        pauses: [{ cause: 'pause', fromDate: addDays(today, -5), toDate: addDays(today, 10) }],
      },
      {
        id: 'spanish',
        title: 'Spanish lesson',
        word: 'Learn',
        sceneId: 'balloons',
        history: generateHistory(today, { dayCount: 50 }) + '-'.repeat(90),
        pauses: [{ cause: 'archive', fromDate: addDays(today, -90), toDate: null }],
      },
    ],
  };
}

/** The device still holds an active entitlement, and the store reports the lapse at launch. */
function buildLapsedSeed(clockReading: ClockReading): SeedData {
  const lastCheckedAt = clockReading.now;
  return {
    ...buildProSeed(clockReading),
    isPro: false,
    profile: { personalWord: 'Steady', voice: 'savage' },
    deviceValues: { entitlement: { active: true, plan: 'yearly', expiresAt: null, lastCheckedAt } },
  };
}

/** A browser's storage holds about 5 MB, which limits the history to 12 habits for 5 years. */
function buildLongHistorySeed(clockReading: ClockReading): SeedData {
  const habits = WORDS.map((title, index) => ({
    title,
    sceneId: SCENE_IDS[index],
    history: generateHistory(clockReading.today, {
      dayCount: 5 * 365,
      missRate: index / 60,
      seed: index,
    }),
  }));
  return { ...buildProSeed(clockReading), habits };
}

export const SCENARIOS: Record<string, (clockReading: ClockReading) => SeedData | null> = {
  fresh: () => null,
  free: buildFreeSeed,
  pro: buildProSeed,
  lapsed: buildLapsedSeed,
  'long-history': buildLongHistorySeed,
};
