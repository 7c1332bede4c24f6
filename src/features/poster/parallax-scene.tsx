import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { SceneId } from '@/domain/scenes';

import { SCENE_LAYER_NAMES, type SceneLayerName } from './scene-artwork';
import { SCENE_ARTWORK } from './scene-assets';
import { SceneLayer } from './scene-layer';

const MAX_LAYER_OFFSET = 18;

/** The translation of each layer at a parallax of 1. Distant layers lag behind the poster. */
const LAYER_OFFSETS: Record<SceneLayerName, number> = {
  background: -MAX_LAYER_OFFSET,
  midground: -6,
  foreground: 14,
};

interface ParallaxSceneProps {
  sceneId: SceneId;
  /** From -1 (poster moved left) to 1 (poster moved right). */
  parallax: DerivedValue<number>;
}

/** Fills its parent, which must clip it. Only views move, so no layer is drawn again. */
export function ParallaxScene(props: ParallaxSceneProps): ReactNode {
  return SCENE_LAYER_NAMES.map((layerName) => (
    <ParallaxLayer key={layerName} layerName={layerName} {...props} />
  ));
}

function ParallaxLayer({
  sceneId,
  parallax,
  layerName,
}: ParallaxSceneProps & { layerName: SceneLayerName }): ReactNode {
  const maxOffset = LAYER_OFFSETS[layerName];
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: parallax.get() * maxOffset }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.layer, offsetStyle]}>
      <SceneLayer elements={SCENE_ARTWORK[sceneId].layers[layerName]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -MAX_LAYER_OFFSET,
    end: -MAX_LAYER_OFFSET,
    pointerEvents: 'none',
  },
});
