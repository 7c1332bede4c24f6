import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { EXTREME_TEXT_HABITS, EXTREME_TEXT_SEED, RING_SEED } from '../support/habit-seeds';
import { captureState } from '../support/screen-state';

captureState('detail-pro', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habit/read' });
  await expect(page.getByRole('checkbox', { name: 'Yesterday, Done' })).toBeChecked();
});

captureState('detail-free', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/walk' });
  await expect(page.getByRole('checkbox', { name: 'Yesterday, Done' })).toBeChecked();
});

captureState('detail-schedule', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/train' });
  await getButton(page, 'Pause habit').scrollIntoViewIfNeeded();
  await expect(page.getByText('Rest day')).toBeVisible();
});

captureState('detail-new-habit', async (page) => {
  await openApp(page, {
    seed: { isPro: true, habits: [{ title: 'Stretch', sceneId: 'blossom' }] },
    path: '/habit/Stretch',
  });
  await expect(page.getByText('Not started')).toBeVisible();
});

captureState('detail-pause-until-resumed', async (page) => {
  await openApp(page, { scenario: 'free', path: '/habit/breathe' });
  await getButton(page, 'Pause habit').tap();
  await page.getByRole('radio', { name: 'Until I resume' }).tap();
  await expect(page.getByText('Back whenever you’re ready')).toBeVisible();
});

captureState('detail-paused', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habit/swim' });
  await expect(getButton(page, 'Resume')).toBeVisible();
});

captureState('detail-archived', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habit/spanish' });
  await expect(getButton(page, 'Restore')).toBeVisible();
});

captureState('detail-read-only', async (page) => {
  await openApp(page, { scenario: 'lapsed', path: '/habit/swim' });
  await expect(page.getByText('This habit is read-only')).toBeVisible();
});

captureState('detail-ring', async (page) => {
  await openApp(page, {
    seed: RING_SEED,
    path: '/habit/ring_move',
    configure: (services) => services.health.setActivity({ move: 360 }),
  });
  await expect(page.getByRole('progressbar', { name: 'Today’s ring' })).toHaveAttribute(
    'aria-valuenow',
    '72',
  );
});

captureState('detail-deleted', async (page) => {
  await openApp(page, { seed: {}, path: '/habit/unknown' });
  await expect(page.getByText('This habit is gone')).toBeVisible();
});

for (const { id } of EXTREME_TEXT_HABITS) {
  captureState(`detail-text-${id}`, async (page) => {
    await openApp(page, { seed: EXTREME_TEXT_SEED, path: `/habit/${id}` });
    await expect(page.getByRole('checkbox', { name: 'Yesterday, Done' })).toBeChecked();
  });
}
