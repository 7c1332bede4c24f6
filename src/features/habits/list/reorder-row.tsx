import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import type { Habit } from '@/domain/records';
import { SceneImage } from '@/features/poster/scene-image';

import { useIsNarrowLayout } from '../use-is-narrow-layout';
import { useRowDrag, type RowDragOptions } from './use-row-drag';

interface ReorderRowProps extends Omit<RowDragOptions, 'habitId'> {
  habit: Habit;
  isLast: boolean;
}

export function ReorderRow({ habit, isLast, ...dragOptions }: ReorderRowProps): ReactNode {
  const { index, rowInterval, onMove } = dragOptions;
  const { gesture, rowStyle } = useRowDrag({ ...dragOptions, habitId: habit.id });
  const isNarrow = useIsNarrowLayout();

  return (
    <Animated.View style={[styles.row, { height: rowInterval }, rowStyle]}>
      <Card style={styles.card}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.handle}>
            <Icon name="dragHandle" color="textSecondary" />
          </View>
        </GestureDetector>
        {!isNarrow && <SceneImage sceneId={habit.sceneId} style={styles.thumbnail} />}
        <AppText variant="button" numberOfLines={2} style={styles.title}>
          {habit.title}
        </AppText>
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
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, start: 0, end: 0, paddingBottom: SPACING.md },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  handle: {
    width: HEIGHTS.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { width: 42, height: 52, marginEnd: SPACING.md, borderRadius: RADII.thumbnail },
  title: { flex: 1, minWidth: 0 },
});
