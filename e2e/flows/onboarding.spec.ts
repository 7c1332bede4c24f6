import { getButton, openApp } from '../support/app';
import { getTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';

test('acceptance check 1: after onboarding, Today shows one card whose line has the name', async ({
  page,
}) => {
  await openApp(page);

  await page.getByLabel('First name').fill('Maya');
  await getButton(page, 'Continue').tap();
  await page.getByRole('radio', { name: 'Walk' }).tap();
  await getButton(page, 'Add habit').tap();

  await expect(page.getByText('0 of 1 done')).toBeVisible();
  await expect(getTopCard(page)).toContainText(/Walk.*Maya/);
});
