import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { toWeekdayMask } from '@/domain/weekdays';

import { listSummaries } from './backup-support';
import { buildHabitBullCsv, buildLoopZip, buildSundeckCsv } from './file-builders';
import versionOneBackup from './fixtures/backup-version-1.json';
import type { SeedData } from '../../dev/scenarios/seed-data';
import { buildPickedFile } from '../fakes/fake-files';
import { pressButton, pressControl, renderApp } from '../support/render-app';
import { getHabitTitles } from '../support/test-runtime';

const WEEKLY_RUN_ZIP = buildLoopZip({
  Name: 'Run',
  FrequencyDenominator: 7,
  checkmarks: ['2027-01-04,YES_MANUAL,Windy'],
});

async function chooseFile(content: string | Uint8Array, seed?: SeedData) {
  const runtime = await renderApp({ seed, path: '/import' });
  runtime.services.files.pickResult = buildPickedFile('export', content);
  await pressButton('Choose a file');
  return runtime;
}

describe('Export', () => {
  test('shares the chosen format', async () => {
    const { services } = await renderApp({ seed: {}, path: '/export' });

    await pressControl('radio', 'Spreadsheet');
    await pressButton('Export spreadsheet');

    expect(services.sharing.requests).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  test('explains a failed share', async () => {
    const { services } = await renderApp({ seed: {}, path: '/export' });
    services.sharing.error = new Error('No space left on device');

    await pressButton('Export backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
  });
});

describe('Import', () => {
  test('stays on the first step when the picker is cancelled', async () => {
    await renderApp({ seed: {}, path: '/import' });

    await pressButton('Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  test('explains a file that the picker cannot open', async () => {
    const { services } = await renderApp({ seed: {}, path: '/import' });
    services.files.pickResult = new Error('The provider is offline');

    await pressButton('Choose a file');

    expect(screen.getByText('The file didn’t open')).toBeOnTheScreen();
  });

  test('names the row and the value of a bad date', async () => {
    await chooseFile(buildSundeckCsv('Walk,someday,done'), {});

    expect(screen.getByText('Check row 2')).toBeOnTheScreen();
    expect(screen.getByText(/“someday” isn’t a date/)).toBeOnTheScreen();
  });

  test('previews what cannot be carried over', async () => {
    await chooseFile(WEEKLY_RUN_ZIP, {});

    expect(screen.getByText('Notes and descriptions')).toBeOnTheScreen();
  });

  test('reads ambiguous dates in the order that the user chooses', async () => {
    await chooseFile(buildHabitBullCsv(['Run', '03/04/2026', 1]), {});

    await pressControl('radio', '4 March 2026');
    await pressButton('Continue');

    expect(screen.getByText('1 completion since Mar 2026')).toBeOnTheScreen();
  });

  test('stores the weekdays that were edited in the preview', async () => {
    const runtime = await chooseFile(WEEKLY_RUN_ZIP, {});

    await pressButton('Change days for Run');
    await pressControl('checkbox', 'Saturday');
    await pressButton('Save days');
    await pressButton('Import');

    expect(listSummaries(runtime)[0].weekdays).toBe(toWeekdayMask([1, 6]));
  });

  test('asks before Back discards edited weekdays', async () => {
    await chooseFile(WEEKLY_RUN_ZIP, {});
    await pressButton('Change days for Run');
    await pressControl('checkbox', 'Saturday');
    await pressButton('Save days');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('ignores Back while it writes', async () => {
    const { services } = await chooseFile(WEEKLY_RUN_ZIP, {});
    services.storage.setItem = () => new Promise(() => {});
    await pressButton('Import');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Importing' })).toBeOnTheScreen();
  });

  test('does not save a choice of no weekdays', async () => {
    await chooseFile(WEEKLY_RUN_ZIP, {});

    await pressButton('Change days for Run');
    await pressControl('checkbox', 'Monday');
    await pressButton('Save days');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('finishes on a second attempt after a failed write', async () => {
    const runtime = await chooseFile(WEEKLY_RUN_ZIP, {});
    runtime.services.storage.remainingWriteCount = 1;
    await pressButton('Import');
    runtime.services.storage.remainingWriteCount = Infinity;

    await pressButton('Import again');

    expect(getHabitTitles(runtime)).toEqual(['Run']);
  });

  test('says when the file adds nothing', async () => {
    await chooseFile(buildSundeckCsv('Walk,2027-01-07,done'), {
      habits: [{ title: 'Walk', history: 'x' }],
    });

    await pressButton('Import');

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  test('leads to choose-four above the free limit', async () => {
    const habits = ['Walk', 'Read', 'Train', 'Breathe'].map((title) => ({ title }));
    await chooseFile(WEEKLY_RUN_ZIP, { habits });

    await pressButton('Import');
    await pressButton('Choose four');

    expect(screen).toHavePathname('/choose-four');
  });

  test('from Settings ends on Today with no screen left beneath it', async () => {
    const { services } = await renderApp({ seed: {}, path: '/settings' });
    services.files.pickResult = buildPickedFile('export', WEEKLY_RUN_ZIP);
    await pressButton('Import');
    await pressButton('Choose a file');

    await pressButton('Import');
    await pressButton('Open today’s deck');

    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });

  test('of a backup replaces onboarding', async () => {
    await chooseFile(JSON.stringify(versionOneBackup));

    await pressButton('Import');
    await pressButton('Open today’s deck');

    expect(screen.getByRole('button', { name: /^Read 20 pages\..*Noor/ })).toBeOnTheScreen();
  });

  test('of another format continues to onboarding for a name', async () => {
    await chooseFile(WEEKLY_RUN_ZIP);

    await pressButton('Import');
    await pressButton('Add your name');

    expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  });
});
