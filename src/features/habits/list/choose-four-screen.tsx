import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckIndicator } from '@/components/ui/check-indicator';
import { FieldError } from '@/components/ui/field-error';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { FREE_HABIT_LIMIT } from '@/domain/free-limit';
import type { HabitSummary } from '@/domain/habit-summary';
import { formatCount, formatStreak } from '@/formatting/count-text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { selectMustChooseFour } from '@/stores/entitlement-selectors';
import { archiveHabits } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { HabitLabel } from '../habit-label';
import { selectManualSummaries } from '../habit-selectors';

export function ChooseFourScreen(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const summaries = useAppState(selectManualSummaries);
  const [choicesByHabitId, setChoicesByHabitId] = useState<Record<string, boolean>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  useCloseWhenResolved();

  function isChosen({ habit, status }: HabitSummary): boolean {
    return choicesByHabitId[habit.id] ?? status !== 'readOnly';
  }

  const otherIds = summaries.filter((summary) => !isChosen(summary)).map(({ habit }) => habit.id);
  const chosenCount = summaries.length - otherIds.length;
  const error = getCountError(chosenCount);

  function archiveOthers(): void {
    setHasSubmitted(true);
    if (!error) archiveHabits(runtime, otherIds);
  }

  return (
    <Screen
      header={
        <TitleBar
          title="Choose four"
          accessory={
            <AppText
              variant="label"
              color="textSecondary"
              isCentered
            >{`${chosenCount} of ${FREE_HABIT_LIMIT}`}</AppText>
          }
        />
      }
      footer={
        <>
          <FieldError message={hasSubmitted ? error : null} />
          <Button label="Keep these four" onPress={archiveOthers} />
          <Button
            label="Keep all with Pro"
            variant="text"
            onPress={() => router.navigate('/pro')}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        The free deck holds four habits. The others move to Archived with their history and streaks.
      </AppText>
      <View style={styles.rows}>
        {summaries.map((summary) => (
          <HabitCheckbox
            key={summary.habit.id}
            summary={summary}
            isChecked={isChosen(summary)}
            onChange={(isChecked) =>
              setChoicesByHabitId({ ...choicesByHabitId, [summary.habit.id]: isChecked })
            }
          />
        ))}
      </View>
    </Screen>
  );
}

function getCountError(chosenCount: number): string | null {
  const excessCount = chosenCount - FREE_HABIT_LIMIT;
  if (excessCount > 0) return `Deselect ${formatCount(excessCount, 'habit')}.`;
  if (excessCount < 0) return `Choose ${formatCount(-excessCount, 'more habit')}.`;
  return null;
}

/** Waits for focus, because a purchase resolves the choice while the Pro screen is on top. */
function useCloseWhenResolved(): void {
  const mustChooseFour = useAppState(selectMustChooseFour);
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(useCloseScreen());

  useEffect(() => {
    if (isFocused && !mustChooseFour) closeScreen();
  }, [isFocused, mustChooseFour]);
}

interface HabitCheckboxProps {
  summary: HabitSummary;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function HabitCheckbox({ summary, isChecked, onChange }: HabitCheckboxProps): ReactNode {
  const { habit, progress } = summary;
  const description = formatStreak(progress.streak);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${habit.title}, ${description}`}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Card style={styles.card}>
        <HabitLabel habit={habit} description={description} isInactive={!isChecked} />
        <CheckIndicator isChecked={isChecked} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingEnd: SPACING.lg,
  },
});
