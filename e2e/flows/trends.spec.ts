import sharp from 'sharp';

import { getButton, openApp } from '../support/app';
import { swipeTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';

test('shows the value of a tapped bar', async ({ page }) => {
  const habits = [
    { title: 'Walk', history: 'x'.repeat(29) },
    { title: 'Read', history: `-${'x'.repeat(28)}` },
  ];
  await openApp(page, { seed: { isPro: true, habits }, path: '/trends' });
  const firstLabel = await page.getByText('10 Dec').boundingBox();

  // Chromium logs an error when the chart library calls preventDefault on a touch event.
  await page.mouse.click(firstLabel!.x + firstLabel!.width / 2, firstLabel!.y - 20);

  await expect(page.getByText('Thu 10 Dec')).toBeVisible();
  await expect(page.getByText('1 of 2 cards done')).toBeVisible();
});

test('lets the next card be swiped through the confetti of a milestone', async ({ page }) => {
  const habits = [{ title: 'Walk', history: 'xxxxxx' }, { title: 'Read' }, { title: 'Swim' }];
  await openApp(page, { seed: { habits } });
  await swipeTopCard(page, 'right');
  await expect(page.getByTestId('confetti')).toBeVisible();

  await swipeTopCard(page, 'right');

  await expect(page.getByText('2 of 3 done')).toBeVisible();
});

for (const deviceScaleFactor of [2, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('shares a milestone as a painted 1080 x 1350 image', async ({ page }, testInfo) => {
      await openApp(page, { scenario: 'pro', path: '/trends' });
      await getButton(page, '30 days, Read 20 pages').tap();

      const download = page.waitForEvent('download');
      await getButton(page, 'Share picture').tap();
      const imagePath = testInfo.outputPath('milestone.png');
      await (await download).saveAs(imagePath);

      expect(await sharp(imagePath).metadata()).toMatchObject({ width: 1080, height: 1350 });
      // Text on a plain background, without the scene, has an entropy below 2 bits.
      expect((await sharp(imagePath).stats()).entropy).toBeGreaterThan(5);
    });
  });
}
