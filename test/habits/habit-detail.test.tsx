import { act, screen } from '@testing-library/react-native';

import { closeDay } from '@/stores/deck-actions';

import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { enterText, pressButton, pressControl, renderApp } from '../support/render-app';
import { getDeckTitles, getSummary } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

function openDetail(fields: Partial<SeedHabit> = {}, services = createTestServices()) {
  return renderApp({
    seed: { habits: [{ title: 'Walk', ...fields }] },
    services,
    path: '/habit/Walk',
  });
}

describe('correction', () => {
  test('repairs the streak when yesterday is marked done', async () => {
    await openDetail({ history: 'xxx-' });

    await pressControl('checkbox', 'Yesterday, Missed');

    expect(screen.getByLabelText('Day streak: 4')).toBeOnTheScreen();
  });

  test('marks yesterday not done', async () => {
    await openDetail({ history: 'x' });

    await pressControl('checkbox', 'Yesterday, Done');

    expect(screen.getByRole('checkbox', { name: 'Yesterday, Missed' })).not.toBeChecked();
  });

  test('corrects yesterday on the first day of a month', async () => {
    const services = createTestServices();
    services.clock.setLocalTime('2027-02-01');
    await openDetail({ history: 'x-' }, services);

    await pressControl('checkbox', 'Yesterday, Missed');

    expect(screen.getByRole('checkbox', { name: 'Yesterday, Done' })).toBeChecked();
  });

  test('records the time when today is marked done', async () => {
    const runtime = await openDetail();

    await pressControl('checkbox', 'Today, To do');

    expect(getSummary(runtime, 'Walk').card.completedAt).toBe(runtime.services.clock.timestamp);
  });

  test('returns the card to the deck when today is unmarked', async () => {
    const runtime = await openDetail({ todayCard: { state: 'done' } });

    await pressControl('checkbox', 'Today, Done');

    expect(getDeckTitles(runtime)).toEqual(['Walk']);
  });

  test('marks today done after the day is closed', async () => {
    const runtime = await openDetail();
    act(() => closeDay(runtime));

    await pressControl('checkbox', 'Today, Missed');

    expect(screen.getByRole('checkbox', { name: 'Today, Done' })).toBeChecked();
  });

  test('is not offered for the day before the habit started', async () => {
    await openDetail();

    expect(screen.getByText('Not started')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /^Yesterday/ })).toBeNull();
  });
});

describe('pause', () => {
  test('lasts until the chosen date', async () => {
    await openDetail();

    await pressButton('Pause habit');
    await pressControl('radio', '2 weeks');
    await pressButton('One day later');
    await pressButton('Pause');

    expect(screen.getByText('Paused until 23 Jan')).toBeOnTheScreen();
  });

  test('can be changed while it lasts', async () => {
    await openDetail({ pauses: [{ cause: 'pause', fromDate: TEST_DATE, toDate: null }] });

    await pressButton('Change pause');
    await pressControl('radio', '1 week');
    await pressButton('Pause');

    expect(screen.getByText('Paused until 15 Jan')).toBeOnTheScreen();
  });

  test.each(['2027-01-18', null])(
    'keeps the end %s when it is confirmed unchanged',
    async (toDate) => {
      const runtime = await openDetail({
        pauses: [{ cause: 'pause', fromDate: TEST_DATE, toDate }],
      });

      await pressButton('Change pause');
      await pressButton('Pause');

      expect(getSummary(runtime, 'Walk').resumeDate).toBe(toDate);
    },
  );

  test('lasts at least one day', async () => {
    await openDetail();

    await pressButton('Pause habit');
    await pressControl('radio', 'Just today');

    expect(screen.getByRole('button', { name: 'One day earlier' })).toBeDisabled();
  });

  test('has no end date with "Until I resume"', async () => {
    const runtime = await openDetail();

    await pressButton('Pause habit');
    await pressControl('radio', 'Until I resume');
    await pressButton('Pause');

    expect(getSummary(runtime, 'Walk')).toMatchObject({ status: 'paused', resumeDate: null });
  });
});

test.each([
  ['Resume', 'pause'],
  ['Restore', 'archive'],
] as const)('%s returns the habit to the deck', async (buttonName, cause) => {
  const runtime = await openDetail({ pauses: [{ cause, fromDate: TEST_DATE, toDate: null }] });

  await pressButton(buttonName);

  expect(getDeckTitles(runtime)).toEqual(['Walk']);
});

test('opens the editor from the reminder row', async () => {
  await openDetail();

  await pressButton('Add a reminder');

  expect(screen.getByRole('switch', { name: 'Reminder' })).toBeOnTheScreen();
});

test('shows an edit after Save', async () => {
  await openDetail();

  await pressButton('Edit');
  enterText('Title', 'Evening walk');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: /Evening walk/ })).toBeOnTheScreen();
});

test('offers ring settings in place of editing and correction for a ring habit', async () => {
  const seed = {
    isPro: true,
    habits: [buildRingHabit('ring_move', { history: 'x' })],
    deviceValues: { health: buildHealthState(['ring_move']) },
  };

  await renderApp({ seed, path: '/habit/ring_move' });

  expect(screen.getByRole('button', { name: 'Ring settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  expect(screen.queryByRole('checkbox', { name: /^(Today|Yesterday)/ })).toBeNull();
});

test('leads from a deleted habit to Habits', async () => {
  await renderApp({ seed: { habits: [{ title: 'Walk' }] }, path: '/habit/unknown' });

  await pressButton('See your habits');

  expect(screen.getByRole('button', { name: 'Edit Walk' })).toBeOnTheScreen();
});
