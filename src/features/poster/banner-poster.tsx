import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SceneId } from '@/domain/scenes';

import { PosterTile } from './poster-tile';

interface BannerPosterProps {
  sceneId: SceneId;
  word: string;
  caption: string;
}

/** Heads a screen, and takes the height that the rest of its content leaves free. */
export function BannerPoster(props: BannerPosterProps): ReactNode {
  return <PosterTile {...props} wordFontSize={40} style={styles.poster} />;
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, minHeight: 150 },
});
