import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, SPACING, type ColorName, type Theme } from '@/constants/theme';
import { getDayOfMonth, type LocalDate } from '@/domain/dates';
import type { DayOutcome } from '@/domain/outcomes';
import { formatDate } from '@/formatting/date-text';
import { useTheme } from '@/hooks/use-theme';

interface OutcomeAppearance {
  label: string;
  text: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const MISSED: OutcomeAppearance = { label: 'Missed', text: 'textSecondary', background: 'border' };

const APPEARANCES: Record<DayOutcome, OutcomeAppearance> = {
  done: { label: 'Done', text: 'onPrimary', background: 'success' },
  missed: MISSED,
  skipped: MISSED,
  open: { label: 'To do', text: 'textPrimary', border: 'success' },
  unscheduled: { label: 'Not due', text: 'placeholder' },
};

const LEGEND_OUTCOMES: DayOutcome[] = ['done', 'missed', 'open'];

const FACE_INSET = 2;

interface CalendarDayProps {
  date: LocalDate;
  outcome: DayOutcome;
  /** Without it, the day cannot be corrected. */
  onChange?: (date: LocalDate, isDone: boolean) => void;
}

export function CalendarDay({ date, outcome, onChange }: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  const appearance = APPEARANCES[outcome];
  const label = `${formatDate(date)}, ${appearance.label.toLowerCase()}`;
  const isDone = outcome === 'done';

  const face = (
    <View style={[styles.face, getOutcomeStyle(appearance, colors)]}>
      <AppText variant="label" color={appearance.text} isCentered maxFontSizeMultiplier={1.4}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );

  if (!onChange || outcome === 'unscheduled') {
    return (
      <View accessible role="img" aria-label={label} style={styles.target}>
        {face}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      onPress={() => onChange(date, !isDone)}
      style={styles.target}
    >
      {face}
    </Touchable>
  );
}

export function CalendarLegend(): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_OUTCOMES.map((outcome) => (
        <View key={outcome} style={styles.legendItem}>
          <View style={[styles.swatch, getOutcomeStyle(APPEARANCES[outcome], colors)]} />
          <AppText variant="caption" color="textSecondary">
            {APPEARANCES[outcome].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function getOutcomeStyle(
  { background, border }: OutcomeAppearance,
  colors: Theme['colors'],
): ViewStyle {
  return {
    backgroundColor: background ? colors[background] : 'transparent',
    borderColor: border && colors[border],
    borderWidth: border ? 2 : 0,
  };
}

const styles = StyleSheet.create({
  target: { padding: FACE_INSET },
  face: { minHeight: HEIGHTS.target - 2 * FACE_INSET, justifyContent: 'center', borderRadius: 14 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 5 },
});
