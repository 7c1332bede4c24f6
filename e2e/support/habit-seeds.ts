import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedData, SeedHabit } from '../../dev/scenarios/seed-data';

export const ARCHIVE_PAUSES: SeedHabit['pauses'] = [
  { cause: 'archive', fromDate: '2027-01-04', toDate: null },
];

/** The longest allowed text, emoji, Chinese and Arabic. */
export const EXTREME_TEXT_HABITS: SeedHabit[] = [
  {
    id: 'longest',
    title: 'W'.repeat(40),
    personId: 'W'.repeat(30),
    reason: 'W'.repeat(140),
    history: 'x'.repeat(1200),
  },
  {
    id: 'emoji',
    title: '🧘🏽‍♀️ Yoga with 👨‍👩‍👧',
    word: '🧘🏽‍♀️🌸',
    sceneId: 'blossom',
    weekdays: 0b1111110,
    reminderTime: '22:45',
    history: 'xx-sxx',
  },
  { id: 'chinese', title: '每天早上喝一杯温水', word: '喝水', sceneId: 'falls', history: 'xxx' },
  {
    id: 'arabic',
    title: 'قراءة عشرين صفحة كل يوم',
    word: 'قراءة',
    sceneId: 'dunes',
    history: 'x-x',
  },
];

export const EXTREME_TEXT_SEED: SeedData = {
  isPro: true,
  people: [{ name: 'W'.repeat(30), relation: 'partner' }],
  habits: EXTREME_TEXT_HABITS,
};

export const RING_SEED: SeedData = {
  isPro: true,
  habits: [{ title: 'Walk', history: 'xx' }, buildRingHabit('ring_move', { history: 'x-xxx' })],
  deviceValues: { health: buildHealthState(['ring_move']) },
};
