/** An SVG element. Attribute names are in camel case, as react-native-svg takes them. */
export interface SceneElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children?: SceneElement[];
}

/** A scene as `npm run build:assets` converts it from its SVG file. */
export interface SceneArtwork {
  /** The average colour of the bottom edge, as `#rrggbb`. It is dark in every scene. */
  baseColor: string;
  /** Each layer starts with the definitions of the gradients that it uses. */
  layers: Record<SceneLayerName, SceneElement[]>;
}

/** In painting order. */
export const SCENE_LAYER_NAMES = ['background', 'midground', 'foreground'] as const;

export type SceneLayerName = (typeof SCENE_LAYER_NAMES)[number];

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 540;

/** How far each layer extends past the left and right edges, which is the limit for parallax. */
export const SCENE_BLEED = 24;
