import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import type { NotificationResponse } from '@/services/notifications';

import {
  enterForeground,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/render-app';
import { getDeckTitles, type TestRuntime } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

const SEED = {
  habits: [{ title: 'Walk' }, { title: 'Read', reminderTime: '20:30', history: '-' }],
};
const TAP_ON_READ = { notificationId: 'Read:2027-01-08', action: 'open' } as const;

async function emitResponse({ services }: TestRuntime, response: NotificationResponse) {
  act(() => services.notifications.emitResponse(response));
  await flushUpdates();
}

function launchFromResponse(response: NotificationResponse) {
  const services = createTestServices();
  services.notifications.emitResponse(response);
  return renderApp({ seed: SEED, services });
}

describe('the reminder field', () => {
  async function denyFirstReminder() {
    const runtime = await renderApp({ seed: SEED, path: '/habit/Walk/edit' });
    runtime.services.notifications.store.setState({ promptAnswer: 'denied' });
    await pressControl('switch', 'Reminder');
    return runtime;
  }

  test('requests the permission and schedules the picked time', async () => {
    const { services } = await renderApp({ seed: SEED, path: '/habit/Walk/edit' });

    await pressControl('switch', 'Reminder');
    fireEvent(screen.getByLabelText('Time'), 'change', '15:00');
    await pressButton('Save');

    expect(services.notifications.store.getState().scheduled[0]).toMatchObject({
      title: 'Walk',
      fireAt: Date.parse('2027-01-08T15:00Z'),
    });
  });

  test('restores its time when it is switched off and on', async () => {
    await renderApp({ seed: SEED, path: '/habit/Read/edit' });

    await pressControl('switch', 'Reminder');
    await pressControl('switch', 'Reminder');

    expect(screen.getByLabelText('Time')).toHaveProp('value', '20:30');
  });

  test('shows a note when the permission is denied', async () => {
    await denyFirstReminder();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('removes the note after the user allows notifications in Settings', async () => {
    const runtime = await denyFirstReminder();

    await pressButton('Open Settings');
    await enterForeground(runtime);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a tap on a reminder', () => {
  test.each(['/settings', '/voice'])('opens its card on Today from %s', async (path) => {
    const runtime = await renderApp({ seed: SEED, path });

    await emitResponse(runtime, TAP_ON_READ);

    expect(screen.getByRole('button', { name: /^Read\./ })).toBeOnTheScreen();
  });

  test('opens its card on Today from a screen above another tab', async () => {
    const runtime = await renderApp({ seed: SEED, path: '/settings' });
    await pressButton('Voice');

    await emitResponse(runtime, TAP_ON_READ);

    expect(screen.getByRole('button', { name: /^Read\./ })).toBeOnTheScreen();
  });

  test('opens its card on a cold start', async () => {
    await launchFromResponse(TAP_ON_READ);

    expect(screen.getByRole('button', { name: /^Read\./ })).toBeOnTheScreen();
  });

  test('opens Habit Detail when the reminder is yesterday’s', async () => {
    await launchFromResponse({ notificationId: 'Read:2027-01-07', action: 'open' });

    expect(screen).toHavePathname('/habit/Read');
  });

  test('asks before it discards an unsaved edit', async () => {
    const runtime = await renderApp({ seed: SEED, path: '/habit/Walk/edit' });
    enterText('Title', 'Long walk');

    await emitResponse(runtime, TAP_ON_READ);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Done on a cold start', () => {
  test('completes the card', async () => {
    await launchFromResponse({ ...TAP_ON_READ, action: 'done' });

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('is not applied again after Undo and a relaunch', async () => {
    const runtime = await launchFromResponse({ ...TAP_ON_READ, action: 'done' });

    await pressButton('Undo');

    expect(getDeckTitles(await relaunchApp(runtime))).toEqual(['Walk', 'Read']);
  });
});
