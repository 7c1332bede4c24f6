import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import type { HabitSummary } from '@/domain/habit-summary';
import { createZoneConverter } from '@/domain/time-zones';
import { formatTime } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { useAppState } from '@/stores/runtime-context';

import { ResultTile } from './result-tile';
import type { DeckController } from './use-deck-controller';

/** A deck of at most this many cards gives each tile the full width. */
const MAX_SINGLE_COLUMN_COUNT = 2;

interface ResultGridProps {
  controller: DeckController;
  /** Scrolls with the tiles. */
  header?: ReactNode;
}

/** The done cards, followed on a closed day by the missed ones. The tiles grow to fill it. */
export function ResultGrid({ controller, header }: ResultGridProps): ReactNode {
  const { deck, openHabit } = controller;
  const { uses24HourClock } = useCalendarPreferences();
  const zoneConverter = createZoneConverter(useAppState((state) => state.timeZone));

  const summaries = deck.isClosed ? [...deck.completed, ...deck.remaining] : deck.completed;
  const columnCount = deck.dueCount > MAX_SINGLE_COLUMN_COUNT ? 2 : 1;

  function formatCompletionTime({ card }: HabitSummary): string | null {
    if (card.completedAt === null) return null;
    return formatTime(zoneConverter.getLocalTime(card.completedAt), uses24HourClock);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {header}
      {splitIntoRows(summaries, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((summary) => (
            <ResultTile
              key={summary.habit.id}
              summary={summary}
              time={formatCompletionTime(summary)}
              isLarge={columnCount === 1}
              onPress={() => openHabit(summary.habit)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function splitIntoRows(summaries: HabitSummary[], columnCount: number): HabitSummary[][] {
  return Array.from({ length: Math.ceil(summaries.length / columnCount) }, (_, rowIndex) =>
    summaries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  content: { flexGrow: 1, gap: SPACING.md },
  row: { flexGrow: 1, minHeight: 150, flexDirection: 'row', gap: SPACING.md },
});
