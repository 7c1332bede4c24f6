import { screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/persistence/storage-schema';

import { pressButton, renderApp } from '../support/render-app';
import { launchRuntime } from '../support/test-runtime';

const SEED = { habits: [{ title: 'Walk' }, { title: 'Read' }] };

async function renderWithStoredValue(key, value) {
  const { services } = await launchRuntime(SEED);
  services.storage.items.set(key, value);
  return renderApp({ services });
}

test('explains unreadable data instead of starting onboarding', async () => {
  await renderWithStoredValue(STORAGE_KEYS.catalog, '{');

  expect(screen.getByRole('heading', { name: 'Sundeck can’t read your data' })).toBeOnTheScreen();
});

test('opens the deck when a failed read succeeds on retry', async () => {
  const { services } = await launchRuntime(SEED);
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp({ services });

  await pressButton('Try again');

  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
});

test('starts onboarding after the user confirms the deletion of unreadable data', async () => {
  await renderWithStoredValue(STORAGE_KEYS.catalog, '{');

  await pressButton('Start over');
  await pressButton('Delete and start over');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
});

test('asks for an update when the data has a newer schemaVersion', async () => {
  await renderWithStoredValue(STORAGE_KEYS.schemaVersion, '2');

  expect(screen.getByRole('heading', { name: 'Update Sundeck to continue' })).toBeOnTheScreen();
});

test('shows a failed save until a retry succeeds', async () => {
  const { services } = await renderApp({ seed: SEED });
  services.storage.remainingWriteCount = 0;
  await pressButton('Done');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

  services.storage.remainingWriteCount = Infinity;
  await pressButton('Try again');

  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('hides the failed-save banner when it is dismissed', async () => {
  const { services } = await renderApp({ seed: SEED });
  services.storage.remainingWriteCount = 0;
  await pressButton('Done');

  await pressButton('Dismiss');

  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('closes a page that a link opened before onboarding', async () => {
  await renderApp({ path: '/privacy' });

  await pressButton('Close');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
});

test('leads from an unknown route to Today', async () => {
  await renderApp({ seed: SEED, path: '/unknown' });

  await pressButton('Back to Sundeck');

  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
});
