import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { EXTREME_TEXT_HABITS, EXTREME_TEXT_SEED } from '../support/habit-seeds';
import { captureState } from '../support/screen-state';

captureState('editor-new', async (page) => {
  await openApp(page, { seed: {}, path: '/habit/new' });
  await expect(page.getByText('New habit')).toBeVisible();
});

captureState('editor-pro', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habit/read/edit' });
  await expect(page.getByRole('radio', { name: 'Lamplit cabin' })).toBeInViewport();
});

captureState('editor-free', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/walk/edit' });
  await getButton(page, 'Delete habit').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Reason')).toBeVisible();
});

captureState('editor-field-errors', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/train/edit' });
  await page.getByLabel('Title').fill('');
  await page.getByLabel('Word on the card').fill('Weightlifting');
  for (const name of ['Monday', 'Wednesday', 'Friday'])
    await page.getByRole('checkbox', { name }).tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Choose at least one day.')).toBeVisible();
});

captureState('editor-discard', async (page) => {
  await openApp(page, { seed: {}, path: '/habit/new' });
  await page.getByLabel('Title').fill('Spanish lesson');
  await getButton(page, 'Close').tap();
  await expect(getButton(page, 'Discard')).toBeVisible();
});

captureState('editor-archive', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/walk/edit' });
  await getButton(page, 'Archive habit').tap();
  await expect(getButton(page, 'Archive')).toBeVisible();
});

captureState('editor-delete', async (page) => {
  await openApp(page, { seed: EXTREME_TEXT_SEED, path: '/habit/longest/edit' });
  await getButton(page, 'Delete habit').tap();
  await expect(getButton(page, 'Delete')).toBeVisible();
});

captureState('editor-reopen-offer', async (page) => {
  await openApp(page, { seed: { habits: [{ title: 'Walk', todayCard: { state: 'done' } }] } });
  await getButton(page, 'Close the day').last().tap();
  await page.getByRole('tab', { name: 'Habits' }).tap();
  await getButton(page, 'Add').tap();
  await page.getByLabel('Title').fill('Call a friend');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Reopen today?')).toBeVisible();
});

for (const { id, title } of EXTREME_TEXT_HABITS) {
  captureState(`editor-text-${id}`, async (page) => {
    await openApp(page, { seed: EXTREME_TEXT_SEED, path: `/habit/${id}/edit` });
    await expect(page.getByLabel('Title')).toHaveValue(title);
  });
}
