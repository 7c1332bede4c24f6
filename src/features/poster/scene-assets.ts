import type { SceneId } from '@/domain/scenes';

import type { SceneArtwork } from './scene-artwork';

export const SCENE_ARTWORK: Record<SceneId, SceneArtwork> = {
  aurora: require('@/assets/generated/scenes/aurora.json'),
  balloons: require('@/assets/generated/scenes/balloons.json'),
  blossom: require('@/assets/generated/scenes/blossom.json'),
  cabin: require('@/assets/generated/scenes/cabin.json'),
  coast: require('@/assets/generated/scenes/coast.json'),
  dunes: require('@/assets/generated/scenes/dunes.json'),
  falls: require('@/assets/generated/scenes/falls.json'),
  lake: require('@/assets/generated/scenes/lake.json'),
  orchard: require('@/assets/generated/scenes/orchard.json'),
  rooftops: require('@/assets/generated/scenes/rooftops.json'),
  summit: require('@/assets/generated/scenes/summit.json'),
  trail: require('@/assets/generated/scenes/trail.json'),
};

export const SCENE_IMAGES: Record<SceneId, number> = {
  aurora: require('@/assets/generated/scenes/aurora.webp'),
  balloons: require('@/assets/generated/scenes/balloons.webp'),
  blossom: require('@/assets/generated/scenes/blossom.webp'),
  cabin: require('@/assets/generated/scenes/cabin.webp'),
  coast: require('@/assets/generated/scenes/coast.webp'),
  dunes: require('@/assets/generated/scenes/dunes.webp'),
  falls: require('@/assets/generated/scenes/falls.webp'),
  lake: require('@/assets/generated/scenes/lake.webp'),
  orchard: require('@/assets/generated/scenes/orchard.webp'),
  rooftops: require('@/assets/generated/scenes/rooftops.webp'),
  summit: require('@/assets/generated/scenes/summit.webp'),
  trail: require('@/assets/generated/scenes/trail.webp'),
};
