import { readFile } from 'node:fs/promises';

import { SCENE_IDS } from '@/domain/scenes';

import { convertScene } from '../../scripts/assets/scenes';

test.each(SCENE_IDS)('the committed layers of %s match its SVG file', async (sceneId) => {
  const committed = JSON.parse(await readFile(`assets/generated/scenes/${sceneId}.json`, 'utf8'));

  expect(committed.layers).toEqual((await convertScene(sceneId)).layers);
});
