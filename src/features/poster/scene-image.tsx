import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SceneId } from '@/domain/scenes';

import { SCENE_ARTWORK, SCENE_IMAGES } from './scene-assets';

interface SceneImageProps {
  sceneId: SceneId;
  /** The part that is kept in a box wider than 2:3, from 0 (top) to 1 (bottom). */
  verticalPosition?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative raster of a scene that covers its box. */
export function SceneImage({ sceneId, verticalPosition = 0.6, style }: SceneImageProps): ReactNode {
  const backgroundColor = SCENE_ARTWORK[sceneId].baseColor;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <Image
        source={SCENE_IMAGES[sceneId]}
        contentFit="cover"
        contentPosition={{ left: '50%', top: `${verticalPosition * 100}%` }}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
