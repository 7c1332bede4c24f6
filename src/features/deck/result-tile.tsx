import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { HabitSummary } from '@/domain/habit-summary';
import { PosterTile } from '@/features/poster/poster-tile';
import { formatCount } from '@/formatting/count-text';
import { useTheme } from '@/hooks/use-theme';

import { describeStreak } from './deck-text';

interface ResultTileProps {
  summary: HabitSummary;
  /** The formatted time of completion. Null for a missed or corrected card. */
  time: string | null;
  isLarge: boolean;
  onPress: () => void;
}

/** A card that is done, or missed on a closed day. */
export function ResultTile({ summary, time, isLarge, onPress }: ResultTileProps): ReactNode {
  const { colors } = useTheme();
  const { habit, progress } = summary;
  const isDone = summary.outcome === 'done';

  const result = isDone ? 'Done' : 'Missed';
  const details = [time, progress.streak > 0 && formatCount(progress.streak, 'day')];
  const label = [habit.title, result, time, describeStreak(summary)].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.fill}>
      <PosterTile
        sceneId={habit.sceneId}
        word={habit.word}
        caption={details.filter(Boolean).join(' · ') || result}
        wordFontSize={isLarge ? 44 : 30}
        isDimmed={!isDone}
        style={styles.fill}
      >
        <View
          style={[
            styles.mark,
            { backgroundColor: isDone ? colors.posterText : colors.posterOverlay },
          ]}
        >
          <Icon
            name={isDone ? 'check' : 'minus'}
            size={16}
            strokeWidth={2.6}
            color={isDone ? 'onPosterText' : 'posterText'}
          />
        </View>
      </PosterTile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mark: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    padding: 6,
    borderRadius: RADII.full,
  },
});
