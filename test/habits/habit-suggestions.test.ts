import { assert, pre, property, string } from 'fast-check';

import { SUGGESTION_RULES } from '@/domain/habit-suggestion-rules';
import { suggestPoster } from '@/domain/habit-suggestions';
import { SCENE_IDS } from '@/domain/scenes';
import { getTextError, titleSchema, wordSchema } from '@/domain/text-fields';

test.each([
  ['Morning walk', 'Walk', 'trail'],
  ['Read 20 pages', 'Read', 'cabin'],
  ['STRENGTH TRAINING!', 'Train', 'summit'],
  ['Ten quiet minutes', 'Breathe', 'lake'],
  ['Spanish lesson', 'Learn', 'balloons'],
  ['8 glasses of water', 'Drink', 'falls'],
])('suggests for "%s" the word %s on the scene %s', (title, word, sceneId) => {
  expect(suggestPoster(title)).toEqual({ word, sceneId });
});

test('uses the first of two activities', () => {
  expect(suggestPoster('Stretch after my run').word).toBe('Stretch');
});

test('prefers an activity to an earlier topic', () => {
  expect(suggestPoster('Spanish reading').word).toBe('Read');
});

test('uses the earlier rule of two topics', () => {
  expect(suggestPoster('Water the plants').word).toBe('Grow');
});

test('ignores a keyword inside a longer word', () => {
  expect(suggestPoster('Brunch').word).toBe('Brunch');
});

test('does not suggest the activity that a title avoids', () => {
  expect(suggestPoster('Don’t drink on weekdays').word).toBe('Resist');
});

test('uses an unknown title whole when it fits', () => {
  expect(suggestPoster('  no   sugar ').word).toBe('No sugar');
});

test('uses the first significant word of a long unknown title', () => {
  expect(suggestPoster('Take 2 vitamins at noon').word).toBe('Vitamins');
});

test('truncates a title without spaces to 12 graphemes', () => {
  expect(suggestPoster('👨‍👩‍👧'.repeat(20)).word).toBe('👨‍👩‍👧'.repeat(12));
});

test('keeps the scene while an unknown title is typed', () => {
  const sceneIds = ['K', 'Kn', 'Knit'].map((title) => suggestPoster(title).sceneId);

  expect(new Set(sceneIds).size).toBe(1);
});

test('suggests no word for a blank title', () => {
  expect(suggestPoster(' ').word).toBe('');
});

test('has a rule for every scene', () => {
  expect(new Set(SUGGESTION_RULES.map(({ sceneId }) => sceneId))).toEqual(new Set(SCENE_IDS));
});

test.each(['grapheme-ascii', 'grapheme', 'binary'] as const)(
  'suggests a valid word for every valid title of %s units',
  (unit) => {
    assert(
      property(string({ unit, maxLength: 40, size: 'max' }), (title) => {
        pre(getTextError(titleSchema, title) === null);

        expect(getTextError(wordSchema, suggestPoster(title).word)).toBeNull();
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
