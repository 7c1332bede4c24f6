import * as v from 'valibot';

import { PENDING_CARD } from '@/domain/cards';
import { dayCardSchema } from '@/domain/records';

test('accepts a complete card', () => {
  expect(v.is(dayCardSchema, PENDING_CARD)).toBe(true);
});

test.each(Object.keys(PENDING_CARD))('rejects a card whose %s is Infinity', (field) => {
  expect(v.is(dayCardSchema, { ...PENDING_CARD, [field]: Infinity })).toBe(false);
});

test('rejects a card with an unknown field', () => {
  expect(v.is(dayCardSchema, { ...PENDING_CARD, note: 'text' })).toBe(false);
});

test('rejects null as a card', () => {
  expect(v.is(dayCardSchema, null)).toBe(false);
});
