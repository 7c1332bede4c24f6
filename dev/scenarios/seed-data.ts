import { PENDING_CARD } from '@/domain/cards';
import { EMPTY_CATALOG, type Catalog } from '@/domain/catalog';
import {
  addDays,
  getDayOfMonth,
  getMonthKey,
  MS_PER_DAY,
  type LocalDate,
  type MonthKey,
  type Timestamp,
} from '@/domain/dates';
import type { MonthHistory } from '@/domain/month-history';
import {
  PROFILE_ID,
  type DayCard,
  type Habit,
  type PausePeriod,
  type Person,
  type Profile,
} from '@/domain/records';
import { getPausePeriodId, getScheduleEntryId } from '@/domain/schedule-edits';
import { truncateText } from '@/domain/text-fields';
import { createZoneConverter } from '@/domain/time-zones';
import { EVERY_DAY } from '@/domain/weekdays';
import {
  getMonthStorageKey,
  SCHEMA_VERSION,
  STORAGE_KEYS,
  type DeviceValues,
} from '@/persistence/storage-schema';
import type { Services } from '@/services/services';
import { readClock } from '@/stores/runtime';

export interface SeedHabit extends Partial<Habit> {
  /** Also the default `id` and `word`. */
  title: string;
  weekdays?: number;
  /**
   * One character for each day from the habit's first day to yesterday: `x` is done, `s` is
   * skipped, `e` is excused and `-` has no card. Without it, the habit starts today.
   */
  history?: string;
  todayCard?: Partial<DayCard>;
  pauses?: Pick<PausePeriod, 'fromDate' | 'toDate' | 'cause'>[];
}

/** Stored data of an onboarded user, relative to the clock's date. */
export interface SeedData {
  profile?: Partial<Profile>;
  isPro?: boolean;
  habits?: SeedHabit[];
  /** A person's id is the name. */
  people?: Pick<Person, 'name' | 'relation'>[];
  goals?: string[];
  deviceValues?: Partial<DeviceValues>;
}

const CARD_STATES: Record<string, DayCard['state']> = { x: 'done', s: 'skipped', e: 'excused' };
const HABIT_INTERVAL_MS = 17 * 60_000;

export async function writeSeedData(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  seed: SeedData,
): Promise<void> {
  const { now, today, timeZone } = readClock(clock);
  const morning = createZoneConverter(timeZone).getTimestamp(today, '06:50');
  const proEntitlement = { active: true, plan: 'yearly', expiresAt: null, lastCheckedAt: now };
  const { entitlement, settings, health, sync } = seed.deviceValues ?? {};

  const items: [string, unknown][] = [
    [STORAGE_KEYS.schemaVersion, SCHEMA_VERSION],
    [STORAGE_KEYS.catalog, buildCatalog(seed, today)],
    [STORAGE_KEYS.entitlement, entitlement ?? (seed.isPro && proEntitlement)],
    [STORAGE_KEYS.settings, settings],
    [STORAGE_KEYS.health, health],
    [STORAGE_KEYS.sync, sync],
  ];
  for (const [month, history] of buildMonths(seed.habits ?? [], today, morning)) {
    items.push([getMonthStorageKey(month), history]);
  }
  for (const [key, value] of items) {
    if (value) await storage.setItem(key, JSON.stringify(value));
  }
}

function buildCatalog(seed: SeedData, today: LocalDate): Catalog {
  const timestamps = { createdAt: 1, updatedAt: 1 };
  const catalog: Catalog = {
    ...EMPTY_CATALOG,
    profile: {
      id: PROFILE_ID,
      firstName: 'Maya',
      voice: 'balanced',
      personalWord: null,
      ...timestamps,
      ...seed.profile,
    },
    people: (seed.people ?? []).map((person) => ({ id: person.name, ...person, ...timestamps })),
    goals: (seed.goals ?? []).map((reasonText, index) => ({
      id: `goal-${index}`,
      reasonText,
      ...timestamps,
    })),
    habits: [],
    scheduleEntries: [],
    pausePeriods: [],
  };

  seed.habits?.forEach((seedHabit, sortOrder) => {
    const {
      title,
      weekdays = EVERY_DAY,
      history = '',
      pauses = [],
      todayCard,
      ...fields
    } = seedHabit;
    const habitId = fields.id ?? title;
    const fromDate = addDays(today, -history.length);
    catalog.habits.push({
      id: habitId,
      title,
      word: truncateText(title, 12),
      sceneId: 'trail',
      reminderTime: null,
      personId: null,
      reason: null,
      kind: 'manual',
      sortOrder,
      ...timestamps,
      ...fields,
    });
    const entryId = getScheduleEntryId(habitId, fromDate);
    catalog.scheduleEntries.push({ id: entryId, habitId, fromDate, weekdays, updatedAt: 1 });
    for (const pause of pauses) {
      const id = getPausePeriodId({ habitId, cause: pause.cause }, pause.fromDate);
      catalog.pausePeriods.push({ id, habitId, ...pause, updatedAt: 1 });
    }
  });
  return catalog;
}

function buildMonths(
  habits: SeedHabit[],
  today: LocalDate,
  morning: Timestamp,
): Map<MonthKey, MonthHistory> {
  const months = new Map<MonthKey, MonthHistory>();

  habits.forEach(({ title, id = title, history = '', todayCard }, habitIndex) => {
    function addCard(dayOffset: number, fields: Partial<DayCard>): void {
      const date = addDays(today, dayOffset);
      const actedAt = morning + dayOffset * MS_PER_DAY + habitIndex * HABIT_INTERVAL_MS;
      const month = months.get(getMonthKey(date)) ?? { cards: {}, days: {} };
      months.set(getMonthKey(date), month);
      (month.cards[id] ??= {})[getDayOfMonth(date)] = buildCard(fields, actedAt);
    }

    [...history].forEach((symbol, dayIndex) => {
      const state = CARD_STATES[symbol];
      if (state) addCard(dayIndex - history.length, { state });
    });
    if (todayCard) addCard(0, todayCard);
  });
  return months;
}

function buildCard(fields: Partial<DayCard>, actedAt: Timestamp): DayCard {
  if (fields.state === 'skipped') {
    return { ...PENDING_CARD, skipCount: 1, skippedAt: actedAt, updatedAt: 1, ...fields };
  }
  const completedAt = fields.state === 'done' ? actedAt : null;
  return { ...PENDING_CARD, completedAt, updatedAt: actedAt, ...fields };
}
