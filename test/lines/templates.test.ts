import { LINE_TEMPLATES } from '@/domain/lines/templates';
import { RELATIONS, VOICES } from '@/domain/records';

const ALL_TEMPLATES = Object.values(LINE_TEMPLATES).flatMap(({ person, ...otherSlots }) =>
  [...Object.values(person), ...Object.values(otherSlots)].flat(),
);

/** Returns the distinct tokens of `template` other than `{name}`, sorted. */
function listDataTokens(template: string) {
  const tokens = new Set(template.match(/\{[^}]*\}?/g));
  return [...tokens].filter((token) => token !== '{name}').sort();
}

function findTemplates(pattern: RegExp) {
  return ALL_TEMPLATES.filter((template) => pattern.test(template));
}

describe.each(VOICES)('the %s voice', (voice) => {
  const { person, ...otherSlots } = LINE_TEMPLATES[voice];

  test.each([
    ['greeting', []],
    ['generic', []],
    ['streak', ['{streak}']],
    ['steps', ['{steps}']],
    ['reason', ['{reason}']],
    ['skipNag', []],
  ] as const)('has 12 or more %s templates, each with the tokens %j', (slot, expectedTokens) => {
    expect(otherSlots[slot].length).toBeGreaterThanOrEqual(12);
    for (const template of otherSlots[slot])
      expect(listDataTokens(template)).toEqual(expectedTokens);
  });

  test.each(RELATIONS)('has 5 %s templates without a reason, then 3 with one', (relation) => {
    expect(person[relation].map(listDataTokens)).toEqual([
      ...Array(5).fill(['{person}']),
      ...Array(3).fill(['{person}', '{reason}']),
    ]);
  });

  test('has no slot whose size is a multiple of 7, which would give a weekly habit one line', () => {
    expect(Object.values(otherSlots).filter(({ length }) => length % 7 === 0)).toEqual([]);
  });
});

test('every template that a free user can get contains the name', () => {
  const { greeting, generic, streak, steps } = LINE_TEMPLATES.balanced;
  const freeTemplates = [...greeting, ...generic, ...streak, ...steps];

  expect(freeTemplates.filter((template) => !template.includes('{name}'))).toEqual([]);
});

test('no template appears twice', () => {
  expect(new Set(ALL_TEMPLATES).size).toBe(ALL_TEMPLATES.length);
});

test('no template exceeds 80 characters', () => {
  expect(findTemplates(/.{81}/)).toEqual([]);
});

test('a reason is always quoted at the end of its template', () => {
  expect(findTemplates(/\{reason\}/)).toEqual(findTemplates(/“\{reason\}”$/));
});

test.each([
  ['assumes a gender', /\b(he|she|him|his|her|hers|mom|mum|dad|husband|wife)\b/i],
  ['assumes a time of day', /\b(morning|afternoon|evening|tonight|bedtime)\b/i],
  ['asks for a swipe that a ring card refuses', /swipe(?! left)/i],
  ['has a straight quotation mark', /['"]/],
])('no template %s', (_description, pattern) => {
  expect(findTemplates(pattern)).toEqual([]);
});
