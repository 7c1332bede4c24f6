import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SceneId } from '@/domain/scenes';

import { SCENE_ARTWORK } from './scene-assets';

/** Keeps poster text above a contrast of 4.5:1, even on a white part of a scene. */
const SCRIM_OPACITY = 0.68;

/** The part of the gradient that lies above the children. */
const FADE_OVERHANG_FRACTION = 0.8;

interface PosterScrimProps {
  sceneId: SceneId;
  fadeHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades the scene's own dark colour in behind the text at the bottom of a poster. */
export function PosterScrim({
  sceneId,
  fadeHeight = 64,
  style,
  children,
}: PosterScrimProps): ReactNode {
  const { baseColor } = SCENE_ARTWORK[sceneId];

  return (
    <View style={style}>
      <View style={[styles.scrim, { top: -Math.round(fadeHeight * FADE_OVERHANG_FRACTION) }]}>
        <LinearGradient
          colors={[
            `${baseColor}00`,
            `${baseColor}28`,
            `${baseColor}80`,
            `${baseColor}d7`,
            baseColor,
          ]}
          style={[styles.fade, { height: fadeHeight }]}
        />
        <View style={[styles.solid, { backgroundColor: baseColor }]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    opacity: SCRIM_OPACITY,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Clips the first row, where a scaled capture can blend in the gradient's opaque last row.
  fade: { marginTop: -1 },
  solid: { flex: 1 },
});
