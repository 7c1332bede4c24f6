// Writes every generated image and the scene layers from assets/scenes and assets/app-icon.svg.
// The output is committed, so run `npm run build:assets` after editing one of those files.

import { mkdir, rm, writeFile } from 'node:fs/promises';

import { SCENE_IDS, type SceneId } from '@/domain/scenes';

import { buildCompanionAssets } from './companion-assets';
import { renderIcon, renderLogo, renderSilhouette } from './icons';
import { convertScene, renderScene } from './scenes';

const OUTPUT_DIRECTORY = 'assets/generated';

/** As wide as the shared milestone image, which is the largest use. */
const SCENE_IMAGE_SIZE = { width: 1080, height: 1620 };

/** Keeps the logo inside the central 66 of 108 dp that every Android launcher mask shows. */
const ADAPTIVE_ICON_EXTENT = 180;

/** Keeps the logo inside the circle to which Android 12 and later clip a splash icon. */
const SPLASH_ICON_EXTENT = 112;

const NOTIFICATION_ICON_EXTENT = 92;

async function writeScene(sceneId: SceneId): Promise<void> {
  const basePath = `${OUTPUT_DIRECTORY}/scenes/${sceneId}`;
  await writeFile(`${basePath}.json`, `${JSON.stringify(await convertScene(sceneId))}\n`);

  const image = await renderScene(sceneId, SCENE_IMAGE_SIZE);
  await image.webp({ quality: 88, smartSubsample: true }).toFile(`${basePath}.webp`);
}

async function writeIcons(): Promise<void> {
  const imagesByName = {
    icon: await renderIcon(1024),
    'adaptive-foreground': await renderLogo(1024, ADAPTIVE_ICON_EXTENT),
    'adaptive-monochrome': await renderSilhouette(1024, ADAPTIVE_ICON_EXTENT),
    'splash-icon': await renderLogo(1024, SPLASH_ICON_EXTENT),
    'notification-icon': await renderSilhouette(96, NOTIFICATION_ICON_EXTENT),
  };
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

async function buildAssets(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(`${OUTPUT_DIRECTORY}/scenes`, { recursive: true });
  await Promise.all([...SCENE_IDS.map(writeScene), writeIcons()]);
  await buildCompanionAssets(ADAPTIVE_ICON_EXTENT);
}

buildAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
