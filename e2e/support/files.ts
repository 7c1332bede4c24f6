import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Answers the import screen's file chooser with a file of `content`. */
export async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).tap();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Taps the export screen's button, and returns the content of the downloaded file. */
export async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  return readFile(await (await download).path());
}
