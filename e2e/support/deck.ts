import type { Page } from '@playwright/test';

import { getMonthStorageKey } from '@/persistence/storage-schema';

import type { Device } from './screen-state';
import { startTouch } from './touch';
import type { PosturePreset } from '../../dev/fakes/fake-hinge';
import type { SeedData } from '../../dev/scenarios/seed-data';

const insets = { top: 0, bottom: 0 };

export const FOLD_DEVICES = {
  closed: { width: 466, height: 678, insets },
  open: { width: 951, height: 669, insets },
  openHorizontal: { width: 669, height: 951, insets },
} satisfies Partial<Record<PosturePreset, Device>>;

/** The name, title, word and reason each have their maximum length. */
export const LONGEST_TEXT_SEED: SeedData = {
  isPro: true,
  profile: { firstName: 'Maximiliana Wolfeschlegelstein' },
  habits: [
    {
      title: 'Walk all the way around the lake at dawn',
      word: 'W'.repeat(12),
      sceneId: 'blossom',
      history: 'x'.repeat(120),
      reason:
        'Because I promised myself last winter that I would be able to keep up with the children on every steep hill of the summer walk, laughing too',
    },
  ],
};

/** A finger that rests for this long has no velocity, so its release is not a flick. */
const REST_DURATION_MS = 150;

export async function setPosture(page: Page, preset: keyof typeof FOLD_DEVICES) {
  const { width, height } = FOLD_DEVICES[preset];
  await page.setViewportSize({ width, height });
  await page.evaluate((posture) => sundeckServices.hinge.setPosture(posture), preset);
}

export function getTopCard(page: Page) {
  return page.getByTestId('top-card');
}

export async function getTopCardCenter(page: Page) {
  const box = await getTopCard(page).boundingBox();
  if (!box) throw new Error('The top card is not visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the top card from its centre, and holds it there. */
export async function dragTopCard(page: Page, distanceX: number, distanceY = 0) {
  const start = await getTopCardCenter(page);
  const target = { x: start.x + distanceX, y: start.y + distanceY };
  const touch = await startTouch(page, start);
  await touch.moveTo({ ...target, y: target.y - 1 });
  await page.waitForTimeout(REST_DURATION_MS);
  await touch.moveTo(target, 1);
  return touch;
}

export async function swipeTopCard(page: Page, direction: 'left' | 'right') {
  const touch = await dragTopCard(page, direction === 'right' ? 160 : -160);
  await touch.release();
}

export async function readStoredMonth(page: Page) {
  const storageKey = getMonthStorageKey('2027-01');
  const storedText = await page.evaluate((key) => sundeckServices.storage.getItem(key), storageKey);
  return JSON.parse(storedText ?? 'null');
}
