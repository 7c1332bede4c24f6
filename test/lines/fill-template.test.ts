import { fillTemplate } from '@/domain/lines/fill-template';

test('replaces each occurrence of a token', () => {
  const line = fillTemplate('{streak} for {streak}, {name}.', { name: 'Maya', streak: '12' });

  expect(line).toBe('12 for 12, Maya.');
});

test.each(['{streak}', '{unknown}', '$&', '$1', "$'"])('keeps the name %s as text', (name) => {
  expect(fillTemplate('{name}: {streak} days', { name, streak: '12' })).toBe(`${name}: 12 days`);
});

test('isolates a right-to-left name from the sentence', () => {
  expect(fillTemplate('{name}. Go.', { name: 'نور' })).toBe('\u2068نور\u2069. Go.');
});

test('throws when a token has no value', () => {
  expect(() => fillTemplate('Hi, {person}.', { name: 'Maya' })).toThrow('No value for {person}');
});
