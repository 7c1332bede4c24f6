import { screen } from '@testing-library/react-native';

import { buildHealthState } from '../../dev/scenarios/health-seed';
import type { FakeHealth } from '../fakes/fake-health';
import { enterForeground, pressButton, pressControl, renderApp } from '../support/render-app';
import { getDeckTitles } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

const DENIED_TITLE = 'Sundeck can’t see your activity';

function createServices(healthOverrides: Partial<FakeHealth>) {
  const services = createTestServices();
  Object.assign(services.health, healthOverrides);
  services.health.setActivity({ steps: 6240, move: 360, exercise: 12 });
  return services;
}

function renderFreeSettings(healthOverrides: Partial<FakeHealth> = {}) {
  return renderApp({ seed: {}, services: createServices(healthOverrides), path: '/settings' });
}

function renderRingSettings(healthOverrides: Partial<FakeHealth> = {}) {
  const deviceValues = { health: buildHealthState(['ring_move', 'ring_exercise']) };
  const services = createServices(healthOverrides);
  return renderApp({ seed: { isPro: true, deviceValues }, services, path: '/health' });
}

test('connects steps for a free user', async () => {
  await renderFreeSettings();

  await pressButton('Steps on cards');

  expect(screen.getByRole('button', { name: 'Steps on cards' })).toHaveAccessibilityValue({
    text: 'On',
  });
});

test('opens the Pro screen when a free user turns ring cards on', async () => {
  await renderFreeSettings();

  await pressControl('switch', 'Activity-ring cards');

  expect(screen).toHavePathname('/pro');
});

test('shows an error when the permission request fails', async () => {
  await renderFreeSettings({ requestPermission: () => Promise.reject(new Error('Timeout')) });

  await pressButton('Steps on cards');

  expect(screen.getByText('Couldn’t connect. Try again.')).toBeOnTheScreen();
});

test('leads to Google Play when Health Connect is missing', async () => {
  const { services } = await renderFreeSettings({
    provider: 'healthConnect',
    availability: 'updateRequired',
  });

  await pressButton('Steps on cards');
  await pressButton('Open Google Play');

  expect(services.health.settingsOpenCount).toBe(1);
});

test('does not offer Pro for ring cards on a device without a health store', async () => {
  await renderFreeSettings({ availability: 'unavailable' });

  await pressButton('Steps on cards');

  expect(screen.getByRole('switch', { name: 'Activity-ring cards' })).toBeDisabled();
});

test('removes the denial notice when the user returns with permission', async () => {
  const runtime = await renderRingSettings({ permission: 'denied' });
  expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();

  runtime.services.health.permission = 'granted';
  await enterForeground(runtime);

  expect(screen.queryByText(DENIED_TITLE)).toBeNull();
});

test('asks again for the enabled metrics on a restored phone', async () => {
  const { services } = await renderRingSettings({ permission: 'notRequested' });

  await pressButton('Connect');

  expect(services.health.permissionRequests).toEqual([['steps', 'ring_move', 'ring_exercise']]);
});

test('removes the card of a ring that is switched off', async () => {
  const runtime = await renderRingSettings();

  await pressControl('switch', 'Move ring');

  expect(getDeckTitles(runtime)).toEqual(['Exercise ring']);
});

test('offers no Stand ring with Health Connect', async () => {
  await renderRingSettings({ provider: 'healthConnect' });

  expect(screen.getByText('Exercise ring')).toBeOnTheScreen();
  expect(screen.queryByText('Stand ring')).toBeNull();
});

test('shows progress toward a changed goal', async () => {
  await renderRingSettings({ provider: 'healthConnect' });

  await pressButton('Increase Move goal');

  expect(screen.getByText('360 of 450 kcal')).toBeOnTheScreen();
});
