import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a streak comes back from the cloud after the device’s data is deleted', async ({ page }) => {
  await openApp(page, { scenario: 'pro', path: '/settings' });
  await page.getByRole('switch', { name: 'Cloud sync' }).tap();
  await expect(page.getByText(/^Synced at/)).toBeVisible();

  await getButton(page, 'Delete all data').tap();
  await expect(page.getByText('What gets deleted')).toBeVisible();
  await getButton(page, 'Delete all data').tap();
  await getButton(page, 'Delete on this device only').tap();
  await getButton(page, 'I already use Sundeck').tap();
  await getButton(page, 'Restore from iCloud').tap();

  await expect(getButton(page, /^Morning walk\..*12-day streak/)).toBeVisible();
});
