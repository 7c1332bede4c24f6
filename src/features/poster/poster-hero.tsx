import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getPhysicalPadding } from '@/components/ui/physical-direction';
import { HERO_OVERLAP, useContentInsets } from '@/components/ui/screen';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';

import { PosterScrim } from './poster-scrim';
import { PosterWord } from './poster-word';
import { SCENE_ARTWORK } from './scene-assets';
import { SceneImage } from './scene-image';

interface PosterHeroProps {
  sceneId: SceneId;
  word: string;
  caption?: string;
  wordFontSize?: number;
  /** See `SceneImage`. */
  verticalPosition?: number;
  /** The scene whose dark colour shades the top edge and the text. Defaults to `sceneId`. */
  scrimSceneId?: SceneId;
  style?: StyleProp<ViewStyle>;
  /** Controls, spread along the top edge. */
  children?: ReactNode;
}

/** An edge-to-edge poster for the `hero` of a `Screen`. Its top is shaded for the status bar. */
export function PosterHero({
  sceneId,
  word,
  caption,
  wordFontSize = 48,
  verticalPosition = 0.5,
  scrimSceneId = sceneId,
  style,
  children,
}: PosterHeroProps): ReactNode {
  const insets = useContentInsets();
  const sideInsets = getPhysicalPadding(insets.left, insets.right);
  const { baseColor } = SCENE_ARTWORK[scrimSceneId];

  return (
    <View style={[styles.hero, style]}>
      <SceneImage
        sceneId={sceneId}
        verticalPosition={verticalPosition}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${baseColor}80`, `${baseColor}20`, `${baseColor}00`]}
        style={[sideInsets, { paddingTop: insets.top }]}
      >
        <View style={[styles.column, styles.controls]}>{children}</View>
      </LinearGradient>
      <PosterScrim sceneId={scrimSceneId} style={[styles.text, sideInsets]}>
        <View accessible role="heading" style={styles.column}>
          <PosterWord word={word} fontSize={wordFontSize} />
          {caption !== undefined && (
            <AppText variant="labelLarge" color="posterText">
              {caption}
            </AppText>
          )}
        </View>
      </PosterScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between', gap: 108 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  text: { paddingBottom: HERO_OVERLAP + SPACING.lg },
});
