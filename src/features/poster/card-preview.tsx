import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';

import { PosterBadge } from './poster-badge';
import { PosterScrim } from './poster-scrim';
import { PosterWord } from './poster-word';
import { SceneImage } from './scene-image';

interface CardPreviewProps {
  sceneId: SceneId;
  word?: string;
  line: string;
}

/** Shows how the user's words read on a card. It fills the free height, and grows with its text. */
export function CardPreview({ sceneId, word, line }: CardPreviewProps): ReactNode {
  return (
    <View style={styles.poster}>
      <SceneImage sceneId={sceneId} verticalPosition={0.75} style={StyleSheet.absoluteFill} />
      <PosterBadge label="Example card" style={styles.badge} />
      <PosterScrim sceneId={sceneId} style={styles.text}>
        {word !== undefined && <PosterWord word={word} fontSize={56} />}
        <AppText variant="posterLine" color="posterText">
          {line}
        </AppText>
      </PosterScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 72,
    borderRadius: RADII.poster,
    overflow: 'hidden',
  },
  badge: { margin: SPACING.lg },
  text: { paddingHorizontal: 20, paddingBottom: 20 },
});
