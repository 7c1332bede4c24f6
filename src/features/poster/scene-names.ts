import type { SceneId } from '@/domain/scenes';

export const SCENE_NAMES: Record<SceneId, string> = {
  trail: 'Morning trail',
  summit: 'Mountain summit',
  lake: 'Still lake',
  falls: 'Forest waterfall',
  orchard: 'Autumn orchard',
  rooftops: 'City rooftops',
  cabin: 'Lamplit cabin',
  coast: 'Lighthouse coast',
  dunes: 'Moonlit dunes',
  blossom: 'Cherry blossom',
  balloons: 'Canyon balloons',
  aurora: 'Northern lights',
};
