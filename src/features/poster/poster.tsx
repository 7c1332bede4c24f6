import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/theme';

import { ParallaxScene } from './parallax-scene';
import { PosterBadge } from './poster-badge';
import { PosterText, type PosterTextProps } from './poster-text';
import { SCENE_ARTWORK } from './scene-assets';

interface PosterProps extends PosterTextProps {
  title: string;
  /** Hidden when 0. */
  streak: number;
  /** From -1 (poster moved left) to 1 (poster moved right). */
  parallax: DerivedValue<number>;
}

/** The face of a card in the deck. It fills its parent. */
export function Poster({ title, streak, parallax, ...textProps }: PosterProps): ReactNode {
  const { sceneId, line } = textProps;

  return (
    <View
      testID="poster"
      style={[styles.poster, { backgroundColor: SCENE_ARTWORK[sceneId].baseColor }]}
    >
      <ParallaxScene sceneId={sceneId} parallax={parallax} />
      <View style={styles.badges}>
        <PosterBadge label={title} style={styles.title} />
        {streak > 0 && <PosterBadge icon="flame" label={String(streak)} />}
      </View>
      {/* The key discards the measurements of a previous line. */}
      <PosterText key={line} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, borderRadius: RADII.poster, overflow: 'hidden' },
  badges: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
