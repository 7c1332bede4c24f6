import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { PosterWord } from '@/features/poster/poster-word';
import { SCENE_ARTWORK } from '@/features/poster/scene-assets';
import { SceneImage } from '@/features/poster/scene-image';
import type { AppState } from '@/stores/app-state';
import { selectActivePlan, selectIsProUnconfirmed } from '@/stores/entitlement-selectors';
import { useAppState } from '@/stores/runtime-context';

import { formatActivePlan } from './plan-text';

const ARTWORK_WIDTH = 160;

/** Shows the Pro status in Settings, and opens the Pro screen. */
export function ProBanner(): ReactNode {
  const router = useRouter();
  const caption = useAppState(selectCaption);
  const { baseColor } = SCENE_ARTWORK.dunes;

  return (
    <Touchable
      aria-label={`Sundeck Pro, ${caption}`}
      onPress={() => router.navigate('/pro')}
      style={[styles.banner, { backgroundColor: baseColor }]}
    >
      <View style={[styles.artwork, I18nManager.isRTL && styles.mirrored]}>
        <SceneImage sceneId="dunes" verticalPosition={0.27} style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[baseColor, `${baseColor}00`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          locations={[0, 0.42]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <PosterWord word="Sundeck Pro" fontSize={24} />
      <AppText variant="label" color="posterText" maxFontSizeMultiplier={1.4}>
        {caption}
      </AppText>
    </Touchable>
  );
}

function selectCaption(state: AppState): string {
  const activePlan = selectActivePlan(state);
  if (activePlan) return formatActivePlan(activePlan);
  return selectIsProUnconfirmed(state)
    ? 'On hold until you go online'
    : 'Cards that know who it’s for';
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 88,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingStart: 20,
    paddingEnd: 0.65 * ARTWORK_WIDTH,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  artwork: { position: 'absolute', top: 0, bottom: 0, end: 0, width: ARTWORK_WIDTH },
  mirrored: { transform: [{ scaleX: -1 }] },
});
