import { screen } from '@testing-library/react-native';

import { selectIsPro } from '@/stores/selectors';

import { getCloudText } from './support/devices';
import { createFakeCloudAccount, type FakeSync } from '../../dev/fakes/fake-sync';
import { writeCloudSeed } from '../../dev/scenarios/cloud-seed';
import { enterForeground, pressButton, pressControl, renderApp } from '../support/render-app';
import { getHabitTitles } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

const PRO_SEED = {
  isPro: true,
  habits: [{ title: 'Walk', history: 'xxx', reminderTime: '20:00' }],
};

function getToggle() {
  return screen.getByRole('switch', { name: 'Cloud sync' });
}

function openSettings(cloudSettings: Partial<FakeSync> = {}) {
  const services = createTestServices();
  Object.assign(services.sync, cloudSettings);
  return renderApp({ seed: PRO_SEED, services, path: '/settings' });
}

async function turnToggleOn(cloudSettings?: Partial<FakeSync>) {
  const runtime = await openSettings(cloudSettings);
  await pressControl('switch', 'Cloud sync');
  return runtime;
}

describe('the Cloud sync toggle', () => {
  test('opens the Pro screen for a free user', async () => {
    await renderApp({ seed: {}, path: '/settings' });

    await pressControl('switch', 'Cloud sync');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  });

  test('is disabled, with the reason, while the cloud is signed out', async () => {
    await openSettings({ availability: 'signedOut' });

    expect(getToggle()).toBeDisabled();
    expect(screen.getByText(/signed out of iCloud/)).toBeOnTheScreen();
  });

  test('is enabled when the user returns from signing in', async () => {
    const runtime = await openSettings({ availability: 'signedOut' });

    runtime.services.sync.availability = 'available';
    await enterForeground(runtime);

    expect(getToggle()).toBeEnabled();
  });

  test('stays off when the user declines access', async () => {
    await turnToggleOn({ grantsAccess: false });

    expect(getToggle()).not.toBeChecked();
  });

  test('shows the time of the last sync', async () => {
    await turnToggleOn();

    expect(getToggle()).toHaveTextContent(/Synced at 0?9:00/);
  });

  test('shows that changes are queued while the cloud is unreachable', async () => {
    await turnToggleOn({ failure: 'unreachable' });

    expect(getToggle()).toHaveTextContent(/Changes waiting/);
  });

  test('syncs on Try again after the storage was full', async () => {
    const { services } = await turnToggleOn({ failure: 'storageFull' });

    services.sync.failure = null;
    await pressButton('Try again');

    expect(getCloudText(services.sync.account)).toContain('Walk');
  });

  test('uploads to a different account only after Merge and sync', async () => {
    const runtime = await turnToggleOn();
    const otherAccount = createFakeCloudAccount('account-2');
    runtime.services.sync.account = otherAccount;
    await enterForeground(runtime);
    await pressButton('Review');
    expect(getCloudText(otherAccount)).toBe('');

    await pressButton('Merge and sync');

    expect(getCloudText(otherAccount)).toContain('Walk');
  });
});

describe('Delete all data with sync on', () => {
  async function openConfirmation() {
    const runtime = await turnToggleOn();
    await pressButton('Delete all data');
    await pressButton('Delete all data');
    return runtime;
  }

  test('warns about other devices and about billing', async () => {
    await openConfirmation();

    expect(screen.getByText(/other devices.*billing for Pro continues/)).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    const runtime = await openConfirmation();

    await pressButton('Cancel');

    expect(getHabitTitles(runtime)).toEqual(['Walk']);
  });

  test('keeps the cloud copy when only this device is chosen', async () => {
    const { services } = await openConfirmation();

    await pressButton('Delete on this device only');

    expect(screen.getByLabelText('First name')).toBeOnTheScreen();
    expect(getCloudText(services.sync.account)).toContain('Maya');
  });

  test('removes the cloud copy when everywhere is chosen', async () => {
    const { services } = await openConfirmation();

    await pressButton('Delete everywhere');

    expect(screen.getByLabelText('First name')).toBeOnTheScreen();
    expect(getCloudText(services.sync.account)).not.toContain('Maya');
  });

  test('reports a failed cloud deletion and keeps the habits', async () => {
    const runtime = await openConfirmation();
    runtime.services.sync.failure = 'unreachable';

    await pressButton('Delete everywhere');

    expect(screen.getByText('Couldn’t delete your iCloud copy')).toBeOnTheScreen();
    expect(getHabitTitles(runtime)).toEqual(['Walk']);
  });

  test('ignores Back while the deletion runs', async () => {
    const { services } = await openConfirmation();
    services.sync.latencyMs = 10_000;
    await pressButton('Delete everywhere');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Deleting…' })).toBeOnTheScreen();
  });

  test('gets Pro back from the store', async () => {
    const runtime = await openConfirmation();

    await pressButton('Delete on this device only');

    expect(selectIsPro(runtime.store.getState())).toBe(true);
  });
});

describe('I already use Sundeck', () => {
  /** The store reports `ownedPlan` only from now on, so Pro needs a restore. */
  async function openReturningScreen(ownedPlan: 'yearly' | null) {
    const runtime = await renderApp();
    runtime.services.billing.setState({ ownedPlan });
    await pressButton('I already use Sundeck');
    return runtime;
  }

  test('restores Pro and the cloud copy, and opens Today', async () => {
    const { services } = await openReturningScreen('yearly');
    await writeCloudSeed(services.sync.account, services.clock, PRO_SEED);

    await pressButton('Restore from iCloud');

    expect(screen.getByRole('button', { name: /^Walk\..*3-day streak/ })).toBeOnTheScreen();
  });

  test('says that no purchase was found, and calls no cloud', async () => {
    const { services } = await openReturningScreen(null);

    await pressButton('Restore from iCloud');

    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
    expect(services.sync.requestCount).toBe(0);
  });

  test('says that the cloud is empty, and leaves sync off', async () => {
    const runtime = await openReturningScreen('yearly');

    await pressButton('Restore from iCloud');

    expect(screen.getByText('Nothing in iCloud yet')).toBeOnTheScreen();
    expect(runtime.store.getState().sync.syncEnabled).toBe(false);
  });

  test('explains a signed-out cloud', async () => {
    const { services } = await openReturningScreen('yearly');
    services.sync.availability = 'signedOut';

    await pressButton('Restore from iCloud');

    expect(screen.getByText(/signed out of iCloud/)).toBeOnTheScreen();
  });
});
