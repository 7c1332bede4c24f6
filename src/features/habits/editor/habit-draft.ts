import * as v from 'valibot';

import { suggestPoster } from '@/domain/habit-suggestions';
import type { HabitSummary } from '@/domain/habit-summary';
import { habitInputSchema, type HabitInput } from '@/domain/habits';
import { normalizeText } from '@/domain/text-fields';
import { EVERY_DAY } from '@/domain/weekdays';

/** The editor's field values. Text is as typed, and an empty `reason` means none. */
export interface HabitDraft extends HabitInput {
  reason: string;
}

/** The fields that the user has set since the editor opened. */
export type HabitEdits = Partial<HabitDraft>;

export type DraftErrors = Partial<Record<keyof HabitDraft, string>>;

export const NEW_HABIT_DRAFT: HabitDraft = {
  title: '',
  ...suggestPoster(''),
  weekdays: EVERY_DAY,
  reminderTime: null,
  personId: null,
  reason: '',
};

export function createDraft({ habit, weekdays }: HabitSummary): HabitDraft {
  const { title, word, sceneId, reminderTime, personId, reason } = habit;
  return { title, word, sceneId, weekdays, reminderTime, personId, reason: reason ?? '' };
}

/** The word and the scene each follow the title, unless the user has set them now or earlier. */
export function applyEdits(savedDraft: HabitDraft, edits: HabitEdits): HabitDraft {
  const savedSuggestion = suggestPoster(savedDraft.title);
  const suggestion = suggestPoster(edits.title ?? savedDraft.title);
  const hasOwnWord = savedDraft.word !== savedSuggestion.word;
  const hasOwnScene = savedDraft.sceneId !== savedSuggestion.sceneId;
  return {
    ...savedDraft,
    word: hasOwnWord ? savedDraft.word : suggestion.word,
    sceneId: hasOwnScene ? savedDraft.sceneId : suggestion.sceneId,
    ...edits,
  };
}

export function toHabitInput(draft: HabitDraft): HabitInput {
  return { ...draft, reason: normalizeText(draft.reason) === '' ? null : draft.reason };
}

/** Returns the first message of each invalid field, or null when `draft` is valid. */
export function getDraftErrors(draft: HabitDraft): DraftErrors | null {
  const { issues } = v.safeParse(habitInputSchema, toHabitInput(draft), { abortPipeEarly: true });
  if (!issues) return null;
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}
