import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SceneId } from '@/domain/scenes';
import { PosterTile } from '@/features/poster/poster-tile';
import { useTheme } from '@/hooks/use-theme';

const MIN_HEIGHT = 124;
const MAX_HEIGHT = 380;
const MIN_HEIGHT_FOR_CAPTION = 220;
const WORD_SIZE_PER_HEIGHT = 0.16;

interface PosterPreviewProps {
  sceneId: SceneId;
  word: string;
  caption: string;
}

/** A poster that is as tall as the free space of the screen allows. */
export function PosterPreview({ sceneId, word, caption }: PosterPreviewProps): ReactNode {
  const { shadows } = useTheme();
  const [height, setHeight] = useState(MIN_HEIGHT);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      <PosterTile
        sceneId={sceneId}
        word={word}
        wordFontSize={Math.round(height * WORD_SIZE_PER_HEIGHT)}
        caption={height >= MIN_HEIGHT_FOR_CAPTION ? caption : undefined}
        style={[styles.poster, { boxShadow: shadows.floating }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_HEIGHT, maxHeight: MAX_HEIGHT, alignItems: 'center' },
  poster: {
    position: 'absolute',
    height: '100%',
    aspectRatio: 0.74,
    transform: [{ rotate: '-2deg' }],
  },
});
