import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';
import { useTheme } from '@/hooks/use-theme';

import { PosterTile } from './poster-tile';
import { SceneImage } from './scene-image';

const WINDOW_HEIGHT_FRACTION = 0.28;
const CARD_ASPECT_RATIO = 0.69;
const SIDE_CARD_SCALE = 0.92;
const SIDE_CARD_ROTATION_DEGREES = 12;

interface PosterFanProps {
  sceneIds: readonly [left: SceneId, front: SceneId, right: SceneId];
  word: string;
  /** Defaults to a fraction of the window's height. */
  height?: number;
}

/** Three fanned posters, as the illustration of an empty state. */
export function PosterFan({ sceneIds, word, height: fixedHeight }: PosterFanProps): ReactNode {
  const { shadows } = useTheme();
  const [leftSceneId, frontSceneId, rightSceneId] = sceneIds;
  const windowHeight = useWindowDimensions().height;
  const height = fixedHeight ?? Math.round(windowHeight * WINDOW_HEIGHT_FRACTION);
  const width = Math.round(height * CARD_ASPECT_RATIO);

  function renderSideCard(sceneId: SceneId, direction: number): ReactNode {
    const transform = [
      { translateX: direction * width * 0.3 },
      { translateY: height * 0.04 },
      { rotate: `${direction * SIDE_CARD_ROTATION_DEGREES}deg` },
      { scale: SIDE_CARD_SCALE },
    ];
    return (
      <SceneImage sceneId={sceneId} style={[StyleSheet.absoluteFill, styles.card, { transform }]} />
    );
  }

  return (
    <View style={{ marginBottom: height * 0.08 }}>
      {renderSideCard(leftSceneId, -1)}
      {renderSideCard(rightSceneId, 1)}
      <View style={[styles.card, { boxShadow: shadows.floating }]}>
        <PosterTile
          sceneId={frontSceneId}
          word={word}
          wordFontSize={Math.round(width * 0.23)}
          style={{ width, height }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
});
