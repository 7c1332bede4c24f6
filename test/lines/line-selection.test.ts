import { addDays, listDates } from '@/domain/dates';
import { getCardLine, type LineContext } from '@/domain/lines/line-selection';
import { LINE_TEMPLATES } from '@/domain/lines/templates';
import { RELATIONS, VOICES, type Relation } from '@/domain/records';

import { NAG_LINES } from './nag-lines';
import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { getSummary, launchRuntime } from '../support/test-runtime';

const DATES = listDates(TEST_DATE, addDays(TEST_DATE, 999));
const GOAL = { id: 'goal', reasonText: 'To hike the ridge', createdAt: 1, updatedAt: 1 };

function buildPerson(name: string, relation: Relation = 'child') {
  return { id: name, name, relation, createdAt: 1, updatedAt: 1 };
}

/** Returns the line of one habit, in one state, on each of 1,000 dates. */
async function listLines(habit: Partial<SeedHabit>, context: Partial<LineContext> = {}) {
  const runtime = await launchRuntime({ habits: [{ title: 'Read', ...habit }] });
  const summary = getSummary(runtime, 'Read');
  return DATES.map((today) =>
    getCardLine(summary, {
      today,
      voice: 'balanced',
      firstName: 'Maya',
      isPro: true,
      people: [],
      goals: [],
      stepCount: null,
      ...context,
    }),
  );
}

function getShare(lines: string[], pattern: RegExp) {
  return lines.filter((line) => pattern.test(line)).length / lines.length;
}

describe.each(VOICES)('with every slot eligible in the %s voice', (voice) => {
  const people = RELATIONS.map((relation, index) => buildPerson(`Sam ${index}`, relation));
  const context = { voice, people, goals: [GOAL], stepCount: 6240 };

  test('no line has an unfilled token', async () => {
    const lines = await listLines({ history: 'xxx' }, context);

    expect(getShare(lines, /[{}]|undefined|null/)).toBe(0);
  });

  test('consecutive days differ', async () => {
    const lines = await listLines({ history: 'xxx' }, context);

    expect(lines.filter((line, index) => line === lines[index - 1])).toEqual([]);
  });
});

describe('a free card with Pro data stored', () => {
  const habit = { personId: 'Sam', reason: 'Bedtime stories', history: 'sssxx' };
  const context = { isPro: false, people: [buildPerson('Sam')], goals: [GOAL], stepCount: 6240 };

  test('always names the user', async () => {
    expect(getShare(await listLines(habit, context), /Maya/)).toBe(1);
  });

  test('shows no person, reason or goal', async () => {
    expect(getShare(await listLines(habit, context), /\bSam\b|Bedtime|ridge/)).toBe(0);
  });

  test('shows no skip nag', async () => {
    const lines = await listLines(habit, context);

    expect(lines.filter((line) => NAG_LINES.includes(line))).toEqual([]);
  });
});

describe('streak lines', () => {
  test('never appear at a streak of 1', async () => {
    expect(getShare(await listLines({ history: 'x' }), /\d/)).toBe(0);
  });

  test('take about a third of the days at a streak of 2', async () => {
    expect(getShare(await listLines({ history: 'xx' }), /\b2\b/)).toBeCloseTo(1 / 3, 1);
  });

  test('keep their number when the card is completed', async () => {
    const completedLines = await listLines({ history: 'xx', todayCard: { state: 'done' } });

    expect(completedLines).toEqual(await listLines({ history: 'xx' }));
  });
});

describe('steps lines', () => {
  test.each([null, 0])('never appear when the step count is %s', async (stepCount) => {
    expect(getShare(await listLines({}, { stepCount }), /\d/)).toBe(0);
  });

  test.each([
    [1, /\b1 step\b/],
    [6240, /\b6,240 steps\b/],
  ])('show a count of %d as %s', async (stepCount, pattern) => {
    expect(getShare(await listLines({}, { stepCount }), pattern)).toBeCloseTo(1 / 3, 1);
  });

  test('change no other line when they become eligible', async () => {
    const linesBefore = await listLines({ history: 'xx' });
    const linesAfter = await listLines({ history: 'xx' }, { stepCount: 6240 });

    const changedLines = linesAfter.filter((line, index) => line !== linesBefore[index]);
    expect(getShare(changedLines, /6,240 steps/)).toBe(1);
  });
});

describe('people and reasons', () => {
  const context = { people: [buildPerson('Sam'), buildPerson('Miso', 'pet')], goals: [GOAL] };

  test('a linked person is always named', async () => {
    const lines = await listLines({ personId: 'Sam', reason: 'Bedtime stories' }, context);

    expect(getShare(lines, /\bSam\b/)).toBe(1);
  });

  test('about half of a linked person’s lines quote the linked reason', async () => {
    const lines = await listLines({ personId: 'Sam', reason: 'Bedtime stories' }, context);

    expect(getShare(lines, /“Bedtime stories”/)).toBeCloseTo(0.5, 1);
  });

  test('a linked reason without a person is always quoted', async () => {
    const lines = await listLines({ reason: 'Bedtime stories' }, context);

    expect(getShare(lines, /“Bedtime stories”/)).toBe(1);
  });

  test('a pet gets only pet templates', async () => {
    const lines = await listLines({ personId: 'Miso' }, context);

    const templates = lines.map((line) =>
      line.replace('Miso', '{person}').replace('Maya', '{name}'),
    );
    expect(LINE_TEMPLATES.balanced.person.pet).toEqual(expect.arrayContaining(templates));
  });

  test.each([/\bSam\b/, /Miso/, /“To hike the ridge”/])(
    'a habit without links sometimes shows %s',
    async (pattern) => {
      expect(getShare(await listLines({}, context), pattern)).toBeGreaterThan(0.08);
    },
  );

  test('the id of a deleted person counts as no link', async () => {
    expect(await listLines({ personId: 'deleted' }, context)).toEqual(await listLines({}, context));
  });
});
