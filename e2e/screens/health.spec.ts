import { buildHealthState } from '../../dev/scenarios/health-seed';
import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const RINGS_ON = {
  path: '/health',
  seed: {
    isPro: true,
    deviceValues: { health: buildHealthState(['ring_move', 'ring_exercise', 'ring_stand']) },
  },
};

captureState('health-off', async (page) => {
  await openApp(page, { seed: {}, path: '/health' });
  await expect(page.getByRole('switch', { name: 'Steps on cards' })).not.toBeChecked();
});

captureState('health-rings', async (page) => {
  await openApp(page, {
    ...RINGS_ON,
    configure: ({ health }) =>
      health.setActivity({ steps: 6240, move: 360, exercise: 34, stand: 7 }),
  });
  await expect(page.getByRole('switch', { name: 'Move ring' })).toContainText('360 of 500 kcal');
});

captureState('health-without-watch', async (page) => {
  await openApp(page, {
    ...RINGS_ON,
    configure: ({ health }) => {
      health.unsupportedRings = ['ring_exercise', 'ring_stand'];
      health.setActivity({ steps: 21_480, move: 410 });
    },
  });
  await expect(page.getByText('Needs an Apple Watch')).toHaveCount(2);
});

captureState('health-goals', async (page) => {
  await openApp(page, {
    ...RINGS_ON,
    configure: ({ health }) => {
      health.provider = 'healthConnect';
      health.setActivity({ steps: 6240, move: 360 });
    },
  });
  await getButton(page, 'Increase Move goal').tap();
  await getButton(page, 'Manage access').scrollIntoViewIfNeeded();
  await expect(page.getByRole('switch', { name: 'Move ring' })).toContainText('360 of 450 kcal');
});

captureState('health-denied', async (page) => {
  await openApp(page, {
    ...RINGS_ON,
    configure: ({ health }) => Object.assign(health, { permission: 'denied' }),
  });
  await expect(getButton(page, 'Open Apple Health')).toBeVisible();
});

captureState('health-update-required', async (page) => {
  await openApp(page, {
    seed: {},
    path: '/settings',
    configure: ({ health }) =>
      Object.assign(health, { provider: 'healthConnect', availability: 'updateRequired' }),
  });
  await getButton(page, 'Steps on cards').tap();
  await expect(getButton(page, 'Open Google Play')).toBeVisible();
});

captureState('health-unavailable', async (page) => {
  await openApp(page, {
    seed: {},
    path: '/health',
    configure: ({ health }) =>
      Object.assign(health, { provider: 'healthConnect', availability: 'unavailable' }),
  });
  await page.getByRole('switch', { name: 'Steps on cards' }).tap();
  await expect(page.getByText('Not available on this device')).toBeVisible();
});

captureState('health-rows-connected', async (page) => {
  await openApp(page, { seed: { isPro: true }, path: '/settings' });
  await page.getByRole('switch', { name: 'Activity-ring cards' }).tap();
  await expect(getButton(page, 'Your rings')).toContainText('3 on');
});
