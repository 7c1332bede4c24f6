import {
  getTextError,
  nameSchema,
  normalizeText,
  truncateText,
  wordSchema,
} from '@/domain/text-fields';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('accepts a word of 12 emoji sequences', () => {
  expect(getTextError(wordSchema, FAMILY_EMOJI.repeat(12))).toBeNull();
});

test('rejects a word of 13 graphemes', () => {
  expect(getTextError(wordSchema, 'W'.repeat(13))).toBe('Use 12 characters or fewer.');
});

test('rejects a name of only white space', () => {
  expect(getTextError(nameSchema, ' \n ')).toBe('Enter a name.');
});

test('replaces a pasted line break with a space', () => {
  expect(normalizeText(' Morning\nwalk ')).toBe('Morning walk');
});

test('truncates between graphemes', () => {
  expect(truncateText(FAMILY_EMOJI.repeat(3), 2)).toBe(FAMILY_EMOJI.repeat(2));
});
