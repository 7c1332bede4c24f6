import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { SceneId } from '@/domain/scenes';
import { PosterTile } from '@/features/poster/poster-tile';

interface ProblemScreenProps {
  sceneId: SceneId;
  word: string;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function ProblemScreen({
  sceneId,
  word,
  title,
  message,
  children,
}: ProblemScreenProps): ReactNode {
  return (
    <Screen footer={children}>
      <EmptyState
        illustration={<PosterTile sceneId={sceneId} word={word} style={styles.poster} />}
        title={title}
        message={message}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: {
    width: '46%',
    maxWidth: 200,
    maxHeight: 278,
    aspectRatio: 0.72,
    transform: [{ rotate: '-4deg' }],
  },
});
