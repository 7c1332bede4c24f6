import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { dragTopCard, getTopCard, swipeTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';

declare global {
  var reactCommitCount: number;
}

const seed = { habits: [{ title: 'Walk' }, { title: 'Read' }] };

/** Samples the mounted cards on every frame. Resolves with a function that reads the samples. */
async function startRecording(page: Page) {
  await expect(getTopCard(page)).toBeVisible();
  const frames = await page.evaluateHandle(() => {
    function sampleCard(poster: Element) {
      const card = poster.parentElement!;
      const { opacity, transform } = getComputedStyle(card);
      const backgroundLayer = getComputedStyle(poster.firstElementChild!);
      return {
        text: poster.textContent,
        isTop: card.dataset.testid === 'top-card',
        opacity: Number(opacity),
        offsetX: new DOMMatrix(transform).e,
        rotation: new DOMMatrix(transform).b,
        parallaxX: new DOMMatrix(backgroundLayer.transform).e,
      };
    }

    const samples: ReturnType<typeof sampleCard>[][] = [];
    requestAnimationFrame(function sampleFrame() {
      samples.push([...document.querySelectorAll('[data-testid=poster]')].map(sampleCard));
      requestAnimationFrame(sampleFrame);
    });
    return samples;
  });
  return () => frames.jsonValue();
}

/** Returns the samples of the Walk card, from the start of a swipe until the stack is at rest. */
async function recordSwipe(page: Page, direction: 'left' | 'right') {
  const readFrames = await startRecording(page);
  await swipeTopCard(page, direction);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await getButton(page, 'Done').tap({ trial: true });
  return (await readFrames()).flat().filter((card) => card.text.startsWith('Walk'));
}

test('acceptance check 10: with reduce motion, a swiped card fades and does not slide', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { seed });

  const samples = await recordSwipe(page, 'right');

  expect(samples.filter((card) => card.offsetX || card.rotation || card.parallaxX)).toEqual([]);
  expect(samples.some((card) => card.opacity > 0 && card.opacity < 0.79)).toBe(true);
});

test('reduce motion applies without a relaunch', async ({ page }) => {
  await openApp(page, { seed });
  await page.emulateMedia({ reducedMotion: 'reduce' });

  const samples = await recordSwipe(page, 'right');

  expect(new Set(samples.map((card) => card.offsetX))).toEqual(new Set([0]));
});

test('without reduce motion, a swiped card slides, rotates and shows parallax', async ({
  page,
}) => {
  await openApp(page, { seed });

  const samples = await recordSwipe(page, 'right');

  expect(
    samples.some((card) => card.offsetX > 200 && card.rotation > 0 && card.parallaxX < 0),
  ).toBe(true);
});

test('the only card returns from the left when it is skipped', async ({ page }) => {
  await openApp(page, { seed: { habits: [{ title: 'Walk' }] } });

  const samples = await recordSwipe(page, 'left');

  expect(samples.find((card) => card.text.includes('Skipped once'))?.offsetX).toBeLessThan(-200);
  await expect(getTopCard(page)).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await expect(getTopCard(page)).toHaveCSS('opacity', '1');
});

test('the next card is on top while the swiped card is still exiting', async ({ page }) => {
  await openApp(page, { seed });
  const readFrames = await startRecording(page);

  await swipeTopCard(page, 'right');
  await expect(page.getByTestId('poster')).toHaveCount(1);

  const frames = await readFrames();
  expect(frames.some(([nextCard, swipedCard]) => nextCard.isTop && swipedCard?.opacity > 0)).toBe(
    true,
  );
});

test('a drag causes no React commit until its release', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.reactCommitCount = 0;
    Object.assign(globalThis, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => (globalThis.reactCommitCount += 1),
      },
    });
  });
  const getCommitCount = () => page.evaluate(() => reactCommitCount);
  await openApp(page, { scenario: 'free' });
  let idleCommitCount = 0;
  await expect(async () => {
    idleCommitCount = await getCommitCount();
    await page.waitForTimeout(1000);
    expect(await getCommitCount()).toBe(idleCommitCount);
  }).toPass();

  const touch = await dragTopCard(page, 160);
  expect(await getCommitCount()).toBe(idleCommitCount);
  await touch.release();

  await expect.poll(getCommitCount).toBeGreaterThan(idleCommitCount);
});

test('at most two posters are mounted while swiping through a deck of 12', async ({ page }) => {
  await openApp(page, { scenario: 'long-history' });
  const readFrames = await startRecording(page);

  for (const doneCount of [1, 2, 3]) {
    await swipeTopCard(page, 'right');
    await expect(page.getByText(`${doneCount} of 12 done`)).toBeVisible();
  }

  expect(Math.max(...(await readFrames()).map((cards) => cards.length))).toBe(2);
});
