import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import { addDays, toDayNumber, type LocalDate } from '@/domain/dates';
import { formatShortDate, formatWeekday } from '@/formatting/date-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { pauseHabits } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectToday } from '@/stores/selectors';

const DEFAULT_DAY_COUNT = 7;

const DURATIONS = [
  { label: 'Just today', dayCount: 1 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
  { label: '30 days', dayCount: 30 },
  { label: 'Until I resume', dayCount: null },
];

interface PauseFormProps {
  habitIds: string[];
  /** The end of the pause that is being changed, or null when it lasts until resumed. */
  currentResumeDate?: LocalDate | null;
  onClose: () => void;
}

interface PauseSheetProps extends PauseFormProps {
  isVisible: boolean;
  title: string;
}

/** Pauses `habitIds` from today, until a date or until they are resumed. */
export function PauseSheet({ isVisible, title, ...formProps }: PauseSheetProps): ReactNode {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      message="No cards, no reminders and no broken streaks."
      onClose={formProps.onClose}
    >
      <PauseForm {...formProps} />
    </Sheet>
  );
}

function PauseForm({ habitIds, currentResumeDate, onClose }: PauseFormProps): ReactNode {
  const runtime = useRuntime();
  const today = useAppState(selectToday);
  const [dayCount, setDayCount] = useState(() => {
    if (currentResumeDate === undefined) return DEFAULT_DAY_COUNT;
    return currentResumeDate === null ? null : toDayNumber(currentResumeDate) - toDayNumber(today);
  });

  function confirmPause(): void {
    pauseHabits(runtime, habitIds, dayCount === null ? null : addDays(today, dayCount));
    onClose();
  }

  return (
    <>
      <ChipGroup label="Length of the pause">
        {DURATIONS.map((duration) => (
          <Chip
            key={duration.label}
            label={duration.label}
            isSelected={duration.dayCount === dayCount}
            onPress={() => setDayCount(duration.dayCount)}
          />
        ))}
      </ChipGroup>
      <Card variant="highlight" style={styles.resumeCard}>
        {dayCount === null ? (
          <AppText color="textSecondary" isCentered style={styles.fill}>
            Back whenever you’re ready
          </AppText>
        ) : (
          <ResumeDateStepper dayCount={dayCount} onChange={setDayCount} />
        )}
      </Card>
      <Button label="Pause" onPress={confirmPause} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </>
  );
}

interface ResumeDateStepperProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

function ResumeDateStepper({ dayCount, onChange }: ResumeDateStepperProps): ReactNode {
  const resumeDate = addDays(useAppState(selectToday), dayCount);
  const dateText = `${formatWeekday(resumeDate)} ${formatShortDate(resumeDate)}`;
  useAnnouncement(`Back on ${dateText}`);

  return (
    <>
      <IconButton
        icon="minus"
        label="One day earlier"
        variant="plain"
        isDisabled={dayCount === 1}
        onPress={() => onChange(dayCount - 1)}
      />
      <View accessible style={styles.fill}>
        <AppText variant="overline" color="textSecondary" isCentered>
          Back on
        </AppText>
        <AppText variant="button" isCentered>
          {dateText}
        </AppText>
      </View>
      <IconButton
        icon="plus"
        label="One day later"
        variant="plain"
        onPress={() => onChange(dayCount + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resumeCard: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
  },
  fill: { flex: 1 },
});
