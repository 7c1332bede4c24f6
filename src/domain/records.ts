import * as v from 'valibot';

import { isLocalDate } from './dates';
import { SCENE_IDS } from './scenes';
import { nameSchema, reasonSchema, titleSchema, wordSchema } from './text-fields';
import { EVERY_DAY } from './weekdays';

export const VOICES = ['gentle', 'balanced', 'direct', 'savage'] as const;
export const RELATIONS = ['partner', 'child', 'pet', 'mentor', 'other'] as const;
export const RING_KINDS = ['ring_move', 'ring_exercise', 'ring_stand'] as const;

export type Voice = (typeof VOICES)[number];
export type Relation = (typeof RELATIONS)[number];
export type RingKind = (typeof RING_KINDS)[number];

export const PROFILE_ID = 'profile';

/** Unlike `v.number()`, it rejects Infinity, which JSON would store as null. */
const numberSchema = v.custom<number>(Number.isFinite, 'Expected a finite number');

/** Ids are object keys, so the name of an inherited property such as `constructor` is not one. */
export const idSchema = v.pipe(
  v.string(),
  v.check((id) => id !== '' && !(id in Object.prototype), 'Expected a record id'),
);
export const localDateSchema = v.pipe(
  v.string(),
  v.check(isLocalDate, 'Expected an existing date as YYYY-MM-DD'),
);
export const monthKeySchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const weekdayMaskSchema = v.pipe(
  numberSchema,
  v.integer(),
  v.minValue(1, 'Choose at least one day.'),
  v.maxValue(EVERY_DAY),
);

export const profileSchema = v.object({
  id: v.literal(PROFILE_ID),
  firstName: nameSchema,
  voice: v.picklist(VOICES),
  personalWord: v.nullable(wordSchema),
  createdAt: numberSchema,
  updatedAt: numberSchema,
});

/** A habit's weekdays derive from its schedule entries, and its archived state from its pauses. */
export const habitSchema = v.object({
  id: idSchema,
  title: titleSchema,
  word: wordSchema,
  sceneId: v.picklist(SCENE_IDS),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  personId: v.nullable(idSchema),
  reason: v.nullable(reasonSchema),
  kind: v.picklist(['manual', ...RING_KINDS]),
  sortOrder: numberSchema,
  createdAt: numberSchema,
  updatedAt: numberSchema,
});

/** The weekdays of a habit from `fromDate` until its next entry. */
export const scheduleEntrySchema = v.object({
  id: idSchema,
  habitId: idSchema,
  fromDate: localDateSchema,
  weekdays: weekdayMaskSchema,
  updatedAt: numberSchema,
});

/** Unscheduled days from `fromDate` up to, but excluding, `toDate`. A null `toDate` has no end. */
export const pausePeriodSchema = v.object({
  id: idSchema,
  habitId: idSchema,
  fromDate: localDateSchema,
  toDate: v.nullable(localDateSchema),
  cause: v.picklist(['pause', 'archive', 'proGate']),
  updatedAt: numberSchema,
});

export const personSchema = v.object({
  id: idSchema,
  name: nameSchema,
  relation: v.picklist(RELATIONS),
  createdAt: numberSchema,
  updatedAt: numberSchema,
});

export const goalSchema = v.object({
  id: idSchema,
  reasonText: reasonSchema,
  createdAt: numberSchema,
  updatedAt: numberSchema,
});

/** Marks a habit, person or goal as deleted. Only importing a file sets `isDeleted` to false. */
export const tombstoneSchema = v.object({
  recordId: idSchema,
  isDeleted: v.boolean(),
  updatedAt: numberSchema,
});

const CARD_STATES = ['done', 'skipped', 'pending', 'excused'] as const;

/** One habit on one date. Its habit id and date are its keys in a `MonthHistory`. */
export interface DayCard {
  state: (typeof CARD_STATES)[number];
  skipCount: number;
  /** The time of the latest skip, which orders skipped cards in the deck. */
  skippedAt: number | null;
  /** Null when the time is unknown, as after a correction or an import. */
  completedAt: number | null;
  updatedAt: number;
}

const DAY_CARD_FIELD_COUNT = 5;

function isDayCard(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;

  const { state, skipCount, skippedAt, completedAt, updatedAt } = value as DayCard;
  return (
    CARD_STATES.includes(state) &&
    Number.isFinite(skipCount) &&
    (skippedAt === null || Number.isFinite(skippedAt)) &&
    (completedAt === null || Number.isFinite(completedAt)) &&
    Number.isFinite(updatedAt) &&
    Object.keys(value).length === DAY_CARD_FIELD_COUNT
  );
}

/** Launch validates a month of cards, and `v.object` would copy each of them. */
export const dayCardSchema = v.custom<DayCard>(isDayCard, 'Expected a card');

/** Stored only for a date that the user closed or reopened. */
export const daySchema = v.object({
  closed: v.boolean(),
  closedAt: v.nullable(numberSchema),
  updatedAt: numberSchema,
});

export type Profile = v.InferOutput<typeof profileSchema>;
export type Habit = v.InferOutput<typeof habitSchema>;
export type ScheduleEntry = v.InferOutput<typeof scheduleEntrySchema>;
export type PausePeriod = v.InferOutput<typeof pausePeriodSchema>;
export type Person = v.InferOutput<typeof personSchema>;
export type Goal = v.InferOutput<typeof goalSchema>;
export type Tombstone = v.InferOutput<typeof tombstoneSchema>;
export type Day = v.InferOutput<typeof daySchema>;
