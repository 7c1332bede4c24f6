import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import type { Habit } from '@/domain/records';
import { SceneImage } from '@/features/poster/scene-image';

import { useIsNarrowLayout } from '../use-is-narrow-layout';

interface ReorderRowProps {
  habit: Habit;
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
}

export function ReorderRow({ habit, index, rowCount, onMove }: ReorderRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();

  return (
    <Card style={styles.card}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="dragHandle" color="textSecondary" />
        {!isNarrow && <SceneImage sceneId={habit.sceneId} style={styles.thumbnail} />}
        <AppText variant="button" numberOfLines={2} style={styles.title}>
          {habit.title}
        </AppText>
      </Sortable.Handle>
      <IconButton
        icon="arrowUp"
        label={`Move ${habit.title} up`}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrowDown"
        label={`Move ${habit.title} down`}
        variant="plain"
        isDisabled={index === rowCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  handle: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: SPACING.sm,
  },
  thumbnail: { width: HEIGHTS.target, height: 52, borderRadius: RADII.thumbnail },
  title: { flex: 1 },
});
