import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII } from '@/constants/theme';
import type { Milestone } from '@/domain/milestones';
import { PosterScrim } from '@/features/poster/poster-scrim';
import {
  SCENE_BLEED,
  SCENE_HEIGHT,
  SCENE_LAYER_NAMES,
  SCENE_WIDTH,
} from '@/features/poster/scene-artwork';
import { SCENE_ARTWORK } from '@/features/poster/scene-assets';
import { SceneLayer } from '@/features/poster/scene-layer';
import { formatFullDate } from '@/formatting/date-text';
import { useTheme } from '@/hooks/use-theme';

export const POSTER_ASPECT_RATIO = 4 / 5;

/** The scene is taller than the poster. This many of its units are cropped at the top. */
const SCENE_TOP_CROP = 62;

interface MilestonePosterProps {
  milestone: Milestone;
  width: number;
  ref?: Ref<View>;
}

/** The shared picture. Every length scales with `width`, so the preview matches the image. */
export function MilestonePoster({ milestone, width, ref }: MilestonePosterProps): ReactNode {
  const { colors } = useTheme();
  const { habit, dayCount, date } = milestone;
  const { baseColor, layers } = SCENE_ARTWORK[habit.sceneId];
  const scale = width / SCENE_WIDTH;

  const layerFrame = {
    top: -SCENE_TOP_CROP * scale,
    start: -SCENE_BLEED * scale,
    width: (SCENE_WIDTH + 2 * SCENE_BLEED) * scale,
    height: SCENE_HEIGHT * scale,
  };
  const brandFrame = {
    margin: 16 * scale,
    padding: 5 * scale,
    paddingEnd: 12 * scale,
    gap: 7 * scale,
  };

  function getFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
    return { fontSize: fontSize * scale, lineHeight: Math.round(1.3 * fontSize * scale) };
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.poster,
        { width, height: width / POSTER_ASPECT_RATIO, backgroundColor: baseColor },
      ]}
    >
      {SCENE_LAYER_NAMES.map((layerName) => (
        <View key={layerName} style={[styles.layer, layerFrame]}>
          <SceneLayer elements={layers[layerName]} />
        </View>
      ))}
      <View style={[styles.brand, brandFrame, { backgroundColor: colors.posterOverlay }]}>
        <Image
          source={require('@/assets/generated/icon.png')}
          style={{ width: 24 * scale, height: 24 * scale, borderRadius: 12 * scale }}
        />
        <AppText
          variant="button"
          color="posterText"
          allowFontScaling={false}
          style={getFontStyle(14)}
        >
          Sundeck
        </AppText>
      </View>
      <PosterScrim
        sceneId={habit.sceneId}
        fadeHeight={Math.round(48 * scale)}
        style={{ paddingHorizontal: 24 * scale, paddingBottom: 24 * scale }}
      >
        <AppText
          variant="display"
          color="posterText"
          allowFontScaling={false}
          style={[getFontStyle(68), { letterSpacing: -1.2 * scale }]}
        >
          {`${dayCount} days`}
        </AppText>
        <AppText
          variant="label"
          color="posterText"
          allowFontScaling={false}
          style={getFontStyle(18)}
        >
          {`${habit.title} · ${formatFullDate(date)}`}
        </AppText>
      </PosterScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { justifyContent: 'space-between', overflow: 'hidden' },
  layer: { position: 'absolute' },
  brand: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.full,
  },
});
