import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { HERO_OVERLAP, useContentInsets } from '@/components/ui/screen';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { PosterScrim } from '@/features/poster/poster-scrim';
import { PosterWord } from '@/features/poster/poster-word';
import { SceneImage } from '@/features/poster/scene-image';
import { useCloseScreen } from '@/hooks/use-close-screen';

const SCENE_ID = 'cabin';

/** The height that the rows and the footer need below the hero. */
const CONTENT_HEIGHT = 230;

export function WelcomeBackHero(): ReactNode {
  const closeScreen = useCloseScreen();
  const insets = useContentInsets();
  const minHeight = useWindowDimensions().height - insets.bottom - CONTENT_HEIGHT;
  const sidePadding = {
    paddingLeft: insets.left + SCREEN_PADDING,
    paddingRight: insets.right + SCREEN_PADDING,
  };

  return (
    <View style={[styles.hero, { minHeight, paddingTop: insets.top }]}>
      <SceneImage sceneId={SCENE_ID} style={StyleSheet.absoluteFill} />
      <View style={sidePadding}>
        <IconButton icon="chevronLeft" label="Back" variant="poster" onPress={closeScreen} />
      </View>
      <PosterScrim sceneId={SCENE_ID} style={[styles.text, sidePadding]}>
        <View accessible role="heading">
          <PosterWord word="Welcome back" fontSize={44} />
        </View>
        <AppText variant="posterLine" color="posterText">
          Pick up where you left off.
        </AppText>
      </PosterScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between', gap: SPACING.xl },
  text: { paddingBottom: HERO_OVERLAP + SPACING.xl },
});
