import * as v from 'valibot';

import { CARD_ACTIONS } from '../cards';
import { idSchema, localDateSchema } from '../records';
import { SCENE_IDS } from '../scenes';

// Swift and Kotlin declare a model for each schema here. `npm run check:native` compares them.

/** A companion treats a snapshot of any other version as absent. */
export const PROTOCOL_VERSION = 1;

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const integerSchema = v.pipe(v.number(), v.safeInteger());

export const companionPosterSchema = v.object({
  sceneId: v.picklist(SCENE_IDS),
  word: v.string(),
  title: v.string(),
});

export const companionCardSchema = v.object({
  habitId: idSchema,
  /** A ring card can be skipped, but only health data completes it. */
  isRing: v.boolean(),
  poster: companionPosterSchema,
});

export const companionDaySchema = v.object({
  date: localDateSchema,
  weekday: v.string(),
  doneCount: integerSchema,
  /** At 0, a companion shows no counts. */
  dueCount: integerSchema,
  /** The text under the counts, indexed by the number of `cards` that queued commands complete. */
  captions: v.array(v.string()),
  /** The unfinished cards, top card first. Empty without Pro and on a closed day. */
  cards: v.array(companionCardSchema),
  /** Shown when no card is left. */
  notice: companionPosterSchema,
});

export const companionSnapshotSchema = v.object({
  version: integerSchema,
  /** Null with Pro. Otherwise the watch and the wide widget show it instead of a card. */
  lockNotice: v.nullable(companionPosterSchema),
  /** Today and the following days. The snapshot has expired on any other date. */
  days: v.array(companionDaySchema),
});

export const cardCommandSchema = v.object({
  id: idSchema,
  habitId: idSchema,
  date: localDateSchema,
  action: v.picklist(CARD_ACTIONS),
  /** Milliseconds since the Unix epoch, by the watch's clock. */
  createdAt: v.pipe(integerSchema, v.minValue(1)),
  /** The watch's offset at `createdAt`. The phone can be in another zone when it reads this. */
  utcOffsetMinutes: v.pipe(
    integerSchema,
    v.minValue(-MAX_UTC_OFFSET_MINUTES),
    v.maxValue(MAX_UTC_OFFSET_MINUTES),
  ),
});

export type CompanionPoster = v.InferOutput<typeof companionPosterSchema>;
export type CompanionCard = v.InferOutput<typeof companionCardSchema>;
export type CompanionDay = v.InferOutput<typeof companionDaySchema>;
export type CompanionSnapshot = v.InferOutput<typeof companionSnapshotSchema>;
export type CardCommand = v.InferOutput<typeof cardCommandSchema>;
