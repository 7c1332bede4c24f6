import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

/** Maximum lengths in graphemes. */
export const MAX_LENGTHS = { name: 30, title: 40, word: 12, reason: 140 } as const;

type TextSchema = v.GenericSchema<string, string>;

/** Trims `text` and replaces each run of white space, line breaks included, with one space. */
export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the length that the limits apply to. */
export function getTextLength(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function truncateText(text: string, maxLength: number): string {
  return [...splitGraphemes(normalizeText(text))].slice(0, maxLength).join('').trimEnd();
}

function createTextSchema(maxLength: number, emptyMessage: string): TextSchema {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.nonEmpty(emptyMessage),
    v.check(
      // A grapheme has at least one code unit, so short text needs no segmentation.
      (text) => text.length <= maxLength || countGraphemes(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    ),
  );
}

export const nameSchema = createTextSchema(MAX_LENGTHS.name, 'Enter a name.');
export const titleSchema = createTextSchema(MAX_LENGTHS.title, 'Give your habit a title.');
export const wordSchema = createTextSchema(MAX_LENGTHS.word, 'Enter a word.');
export const reasonSchema = createTextSchema(MAX_LENGTHS.reason, 'Enter a reason.');

/** Returns the message to show beside a field, or null when `text` is valid. */
export function getTextError(schema: TextSchema, text: string): string | null {
  return v.safeParse(schema, text).issues?.[0].message ?? null;
}
