import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** The address of `npm run serve:preview`. */
const EXPORT_URL = 'http://127.0.0.1:8090';

/** Set it to the address of `npm run dev` to test that, in place of a fresh export. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl || EXPORT_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screens' },
    { name: 'profile', testDir: 'e2e/profile' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: 'npm run export:preview && npm run serve:preview',
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
