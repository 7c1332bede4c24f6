import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';
import { useTheme } from '@/hooks/use-theme';

import { PosterScrim } from './poster-scrim';
import { PosterWord } from './poster-word';
import { SceneImage } from './scene-image';

/** From this word size, the caption and the padding are larger too. */
const LARGE_WORD_FONT_SIZE = 40;

interface PosterTileProps {
  sceneId: SceneId;
  word: string;
  caption?: string;
  wordFontSize?: number;
  /** See `SceneImage`. */
  verticalPosition?: number;
  /** Darkens the scene, but not the text. */
  isDimmed?: boolean;
  /** Sets the size of the tile. */
  style?: StyleProp<ViewStyle>;
  /** Drawn on top of the tile. */
  children?: ReactNode;
}

/** A small, static poster. */
export function PosterTile({
  sceneId,
  word,
  caption,
  wordFontSize = 30,
  verticalPosition,
  isDimmed = false,
  style,
  children,
}: PosterTileProps): ReactNode {
  const { colors } = useTheme();
  const isLarge = wordFontSize >= LARGE_WORD_FONT_SIZE;

  return (
    <View style={[styles.tile, style]}>
      <SceneImage
        sceneId={sceneId}
        verticalPosition={verticalPosition}
        style={StyleSheet.absoluteFill}
      />
      {isDimmed && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.posterOverlay }]} />
      )}
      <PosterScrim
        sceneId={sceneId}
        fadeHeight={wordFontSize}
        style={isLarge ? styles.largeText : styles.text}
      >
        <PosterWord word={word} fontSize={wordFontSize} />
        {caption !== undefined && (
          <AppText
            variant={isLarge ? 'labelLarge' : 'badge'}
            color="posterText"
            maxFontSizeMultiplier={1.4}
          >
            {caption}
          </AppText>
        )}
      </PosterScrim>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-end', borderRadius: RADII.card, overflow: 'hidden' },
  text: { paddingHorizontal: 14, paddingBottom: SPACING.md },
  largeText: { paddingHorizontal: 20, paddingBottom: 20 },
});
