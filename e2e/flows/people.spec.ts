import { getButton, openApp } from '../support/app';
import { getTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';

test('a supporter who is added in the habit editor is named on the card', async ({ page }) => {
  await openApp(page, {
    seed: { isPro: true, habits: [{ title: 'Read' }] },
    path: '/habit/Read/edit',
  });

  await getButton(page, 'Add someone').tap();
  await page.getByLabel('Name', { exact: true }).fill('Miso');
  await page.getByRole('radio', { name: 'Pet' }).tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('radio', { name: 'Miso' })).toBeChecked();
  await getButton(page, 'Save').tap();
  await page.getByRole('tab', { name: 'Today' }).tap();

  await expect(getTopCard(page)).toContainText('Miso');
});
