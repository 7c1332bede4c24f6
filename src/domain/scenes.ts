export const SCENE_IDS = [
  'trail',
  'summit',
  'lake',
  'falls',
  'orchard',
  'rooftops',
  'cabin',
  'coast',
  'dunes',
  'blossom',
  'balloons',
  'aurora',
] as const;

export type SceneId = (typeof SCENE_IDS)[number];
