import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { getCompletionPercent, type Trend } from '@/domain/trends';
import { useTheme } from '@/hooks/use-theme';

import { formatAxisLabel, formatSpokenSummary } from './trend-text';

const CHART_HEIGHT = 168;
const MAX_BAR_RADIUS = 6;

/** Keeps a day at 0% visible, so that it differs from the gap of a rest day. */
const MIN_BAR_HEIGHT = 4;

interface TrendChartProps {
  trend: Trend;
  selectedIndex: number | null;
  onSelectIndex: (barIndex: number | null) => void;
}

export function TrendChart({ trend, selectedIndex, onSelectIndex }: TrendChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function renderBar({ bar }: BarChartRenderBarProps): ReactNode {
    const height = Math.max(MIN_BAR_HEIGHT, bar.height);
    const isEmphasized =
      selectedIndex === null
        ? trend.dayCount === 365 || bar.value === 100
        : bar.dataIndex === selectedIndex;
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={Math.min(MAX_BAR_RADIUS, bar.width / 2, height / 2)}
        fill={isEmphasized ? colors.success : colors.successMuted}
      />
    );
  }

  return (
    <View
      testID="trend-chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <BarChart
          data={trend.bars.map((bar) => ({ date: bar.date, percent: getCompletionPercent(bar) }))}
          xKey="date"
          yKey="percent"
          width={width}
          height={CHART_HEIGHT}
          yDomain={[0, 100]}
          yTickCount={3}
          barWidthRatio={0.82}
          labelStrategy="show"
          formatXLabel={(_date, barIndex) => formatAxisLabel(trend, barIndex)}
          formatYLabel={(percent) => `${percent}%`}
          renderBar={renderBar}
          interaction={{
            onSelect: ({ dataIndex }) => onSelectIndex(dataIndex),
            onDeselect: () => onSelectIndex(null),
          }}
          selectionAnimation={false}
          accessibilityLabel={formatSpokenSummary(trend)}
          theme={{
            background: 'transparent',
            plotBackground: colors.surface,
            grid: colors.border,
            mutedText: colors.textSecondary,
            typography: { fontFamily: FONTS.medium, axisLabelSize: 12 },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding that the chart draws around itself.
  frame: { height: CHART_HEIGHT, marginHorizontal: -8, marginBottom: -10 },
});
