import { getButton, openApp } from '../support/app';
import { getTopCard, swipeTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';

test('a ring card that is turned on in Settings completes only from health data', async ({
  page,
}) => {
  await openApp(page, {
    seed: { isPro: true },
    path: '/settings',
    configure: ({ health }) => health.setActivity({ move: 360 }),
  });
  await page.getByRole('switch', { name: 'Activity-ring cards' }).tap();
  await page.getByRole('tab', { name: 'Today' }).tap();
  await expect(getTopCard(page)).toContainText('360 of 500 kcal');

  await swipeTopCard(page, 'right');
  await expect(page.getByText(/finishes itself once your health data/)).toBeVisible();
  await expect(page.getByText('0 of 3 done')).toBeVisible();

  await page.evaluate(() => sundeckServices.health.setActivity({ move: 520 }));
  await getButton(page, 'Check now').tap();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
});
