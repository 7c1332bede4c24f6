import { mkdir } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { findAxeViolations, findSmallTargets } from './accessibility';
import { expect, test } from './fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const IMAGE_GAP = 20;
const ANIMATION_TIMEOUT_MS = 400;

export interface Device {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

const PHONES: Device[] = [
  { width: 390, height: 844, insets: { top: 47, bottom: 28 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

/**
 * Declares a screen state. `reachState` opens the app, acts, and asserts that the state shows.
 * The state is then checked for accessibility and saved as one image: each device, light and dark.
 */
export function captureState(
  name: string,
  reachState: (page: Page) => Promise<void>,
  devices = PHONES,
) {
  test(name, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    async function emulateDevice({ width, height, insets }: Device) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }

    await emulateDevice(devices[0]);
    await reachState(page);

    const images: Buffer[] = [];
    const problems = new Set<string>();
    for (const device of devices) {
      await emulateDevice(device);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForStableFrame(page);
        images.push(await page.screenshot());
      }
      for (const problem of await findSmallTargets(page)) problems.add(problem);
    }
    await saveSideBySide(images, `${OUTPUT_DIRECTORY}/${name}.png`);

    await emulateDevice(devices[0]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableFrame(page);
      for (const problem of await findAxeViolations(page)) problems.add(problem);
    }
    expect([...problems]).toEqual([]);
  });
}

async function waitForStableFrame(page: Page) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function saveSideBySide(images: Buffer[], filePath: string) {
  const layers = [];
  let width = IMAGE_GAP;
  let height = 0;
  for (const input of images) {
    const size = await sharp(input).metadata();
    layers.push({ input, left: width, top: IMAGE_GAP });
    width += size.width + IMAGE_GAP;
    height = Math.max(height, size.height + 2 * IMAGE_GAP);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#ebe7da' } })
    .composite(layers)
    .toFile(filePath);
}
