import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** Puts a finger down at `start`, as real touch input. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  return {
    async moveTo(target: Point, stepCount = 10) {
      const origin = position;
      for (let step = 1; step <= stepCount; step += 1) {
        position = {
          x: origin.x + ((target.x - origin.x) * step) / stepCount,
          y: origin.y + ((target.y - origin.y) * step) / stepCount,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
