import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SCENE_IDS, type SceneId } from '@/domain/scenes';

import { COMPANION_FONTS } from './companion-fonts';
import { renderLogo } from './icons';
import { renderScene } from './scenes';
import { renderSmallPreview, renderWidePreview } from './widget-previews';

const APPLE_DIRECTORY = 'targets/_shared';
const ANDROID_SHARED_RESOURCES = 'modules/companions/android/src/shared/res';
const ANDROID_WIDGET_DRAWABLES = 'modules/companions/android/src/main/res/drawable-nodpi';
const WEAR_DRAWABLES = 'wear/src/main/res/drawable-nodpi';

/** WidgetKit refuses an image with many more pixels than the widget has. */
const SCENE_SIZE = { width: 480, height: 640 };

/** Omits the top of the sky, so that a widget's centred crop has the subject above its text. */
const SCENE_VERTICAL_POSITION = 1;

const WEAR_ICON_SIZE = 324;

/** Writes the images and fonts of the widgets and the watch apps into their native projects. */
export async function buildCompanionAssets(adaptiveIconExtent: number): Promise<void> {
  await Promise.all(SCENE_IDS.map(writeScene));

  for (const { sourcePath, fileName } of Object.values(COMPANION_FONTS)) {
    await copyFile(sourcePath, await prepareFile(`${APPLE_DIRECTORY}/Fonts/${fileName}`));
    await copyFile(sourcePath, await prepareFile(`${ANDROID_SHARED_RESOURCES}/font/${fileName}`));
  }

  const imagesByPath = {
    [`${ANDROID_WIDGET_DRAWABLES}/widget_small_preview.webp`]: await renderSmallPreview(),
    [`${ANDROID_WIDGET_DRAWABLES}/widget_wide_preview.webp`]: await renderWidePreview(),
    [`${WEAR_DRAWABLES}/ic_launcher_foreground.webp`]: await renderLogo(
      WEAR_ICON_SIZE,
      adaptiveIconExtent,
    ),
  };
  for (const [filePath, image] of Object.entries(imagesByPath)) {
    await image.webp({ quality: 90 }).toFile(await prepareFile(filePath));
  }
}

async function writeScene(sceneId: SceneId): Promise<void> {
  const image = await renderScene(sceneId, SCENE_SIZE, SCENE_VERTICAL_POSITION);
  const drawablePath = `${ANDROID_SHARED_RESOURCES}/drawable-nodpi/scene_${sceneId}.webp`;
  await image
    .clone()
    .webp({ quality: 85 })
    .toFile(await prepareFile(drawablePath));

  const imageSet = `${APPLE_DIRECTORY}/Scenes.xcassets/scene_${sceneId}.imageset`;
  const contents = {
    images: [{ filename: 'scene.jpg', idiom: 'universal' }],
    info: { author: 'xcode', version: 1 },
  };
  await image.jpeg({ quality: 82 }).toFile(await prepareFile(`${imageSet}/scene.jpg`));
  await writeFile(`${imageSet}/Contents.json`, `${JSON.stringify(contents)}\n`);
}

/** Creates the parent directory, and returns `filePath`. */
async function prepareFile(filePath: string): Promise<string> {
  await mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}
