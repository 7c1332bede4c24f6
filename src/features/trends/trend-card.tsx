import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { getMonthKey } from '@/domain/dates';
import type { Trend, TrendDayCount } from '@/domain/trends';
import { useAppState } from '@/stores/runtime-context';
import { selectToday } from '@/stores/selectors';
import { getFirstTrendMonth, selectTrend } from '@/stores/trend-selectors';

import { ChartIllustration } from './history-illustrations';
import { HistoryPlaceholder } from './history-placeholder';
import { PreviewCard } from './preview-card';
import { TrendChart } from './trend-chart';
import {
  formatBarPeriod,
  formatCompletion,
  formatPercent,
  formatPercentChange,
} from './trend-text';
import { useMonthLoading } from './use-month-loading';

const CONTENT_HEIGHT = 227;

/** The completion rate of all habits in the last `dayCount` days. */
export function TrendCard({ dayCount }: { dayCount: TrendDayCount }): ReactNode {
  const today = useAppState(selectToday);
  const loading = useMonthLoading(getFirstTrendMonth(today, dayCount), getMonthKey(today));
  const trend = useAppState((state) => selectTrend(state, dayCount));

  if (trend?.total.dueCount === 0) {
    return (
      <PreviewCard
        illustration={<ChartIllustration isEmpty />}
        title="Nothing to chart yet"
        message="Finish a card on Today to start the chart."
      />
    );
  }
  return (
    <Card>
      {trend ? (
        <TrendContent key={dayCount} trend={trend} />
      ) : (
        <HistoryPlaceholder {...loading} minHeight={CONTENT_HEIGHT} />
      )}
    </Card>
  );
}

/** The heading shows the whole period, or the bar that the user has tapped. */
function TrendContent({ trend }: { trend: Trend }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = selectedIndex === null ? undefined : trend.bars[selectedIndex];
  const completion = selectedBar ?? trend.total;
  const { percentChange } = trend;

  function toggleSelection(barIndex: number | null): void {
    if (barIndex !== null) playHaptic('selection');
    setSelectedIndex(barIndex === selectedIndex ? null : barIndex);
  }

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="numberLarge">{formatPercent(completion)}</AppText>
        {selectedBar && <Badge tone="muted" label={formatBarPeriod(trend, selectedBar)} />}
        {!selectedBar && percentChange !== null && (
          <Badge
            tone={percentChange > 0 ? 'accent' : 'muted'}
            label={formatPercentChange(percentChange)}
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {formatCompletion(completion)}
      </AppText>
      <TrendChart trend={trend} selectedIndex={selectedIndex} onSelectIndex={toggleSelection} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
