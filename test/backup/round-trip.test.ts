import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { normalizeText } from '@/domain/text-fields';
import { buildBackupText, buildCsvText } from '@/stores/export-actions';

import { importFile, listSummaries, readStoredRecords } from './backup-support';
import type { SeedData, SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { launchRuntime, type TestRuntime } from '../support/test-runtime';

const titleArbitrary = fc
  .string({ unit: fc.constantFrom(...`aA7 ,;|"'=+-@{}\\é漢ش🌞`), minLength: 1, maxLength: 12 })
  .map(normalizeText)
  .filter((title) => title !== '');

const pauseArbitrary = fc
  .record({
    cause: fc.constantFrom('pause', 'archive', 'proGate'),
    dayOffset: fc.integer({ min: -90, max: 0 }),
    dayCount: fc.option(fc.integer({ min: 1, max: 20 })),
  })
  .map(({ cause, dayOffset, dayCount }) => ({
    cause,
    fromDate: addDays(TEST_DATE, dayOffset),
    toDate: dayCount === null ? null : addDays(TEST_DATE, dayOffset + dayCount),
  }));

const habitArbitrary: fc.Arbitrary<SeedHabit> = fc.record({
  id: fc.uuid(),
  title: titleArbitrary,
  weekdays: fc.integer({ min: 1, max: 127 }),
  history: fc
    .string({ unit: fc.constantFrom(...'xxxxse-'), maxLength: 90, size: 'max' })
    .map((history) => `x${history}`),
  pauses: fc.uniqueArray(pauseArbitrary, { maxLength: 2, selector: (pause) => pause.fromDate }),
});

const seedArbitrary: fc.Arbitrary<SeedData> = fc.record({
  profile: fc.record({ firstName: titleArbitrary }),
  goals: fc.array(titleArbitrary, { maxLength: 2 }),
  habits: fc.uniqueArray(habitArbitrary, { minLength: 1, maxLength: 7, selector: ({ id }) => id }),
});

async function transferToNewPhone(seed: SeedData, buildText: typeof buildBackupText) {
  const oldPhone = await launchRuntime(seed);
  const newPhone = await launchRuntime(null);
  await importFile(newPhone, await buildText(oldPhone));
  return { oldPhone, newPhone };
}

function listProgress(runtime: TestRuntime) {
  return listSummaries(runtime).map((summary) => summary.progress);
}

function testProperty(title: string, checkSeed: (seed: SeedData) => Promise<void>) {
  test(title, () => fc.assert(fc.asyncProperty(seedArbitrary, checkSeed), { seed: 1 }));
}

testProperty('a backup gives identical records on a new phone', async (seed) => {
  const { oldPhone, newPhone } = await transferToNewPhone(seed, buildBackupText);

  expect(await readStoredRecords(newPhone)).toEqual(await readStoredRecords(oldPhone));
});

describe.each([
  ['a backup', buildBackupText],
  ['a CSV', buildCsvText],
])('%s', (_, buildText) => {
  testProperty('gives identical streaks and milestones on a new phone', async (seed) => {
    const { oldPhone, newPhone } = await transferToNewPhone(seed, buildText);

    expect(listProgress(newPhone)).toEqual(listProgress(oldPhone));
  });

  testProperty('changes no record on the phone that exported it', async (seed) => {
    const runtime = await launchRuntime(seed);
    const expectedRecords = await readStoredRecords(runtime);

    await importFile(runtime, await buildText(runtime));

    expect(await readStoredRecords(runtime)).toEqual(expectedRecords);
  });

  testProperty('changes nothing in storage when it is imported again', async (seed) => {
    const { oldPhone, newPhone } = await transferToNewPhone(seed, buildText);
    const expectedItems = new Map(newPhone.services.storage.items);
    newPhone.services.clock.timestamp += 60_000;

    await importFile(newPhone, await buildText(oldPhone));

    expect(newPhone.services.storage.items).toEqual(expectedItems);
  });
});

test('a backup of 40 habits over 10 years round-trips', async () => {
  const history = 'xxxxxxxxs-'.repeat(365);
  const habits = Array.from({ length: 40 }, (_, index) => ({ title: `Habit ${index}`, history }));

  const { oldPhone, newPhone } = await transferToNewPhone({ habits }, buildBackupText);

  // Compared as a boolean, because a diff of 15 MB does not finish.
  expect((await buildBackupText(newPhone)) === (await buildBackupText(oldPhone))).toBe(true);
});
