import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { findLinkedPerson } from '@/domain/people';
import { selectPeople } from '@/stores/people-selectors';
import { useAppState } from '@/stores/runtime-context';
import { selectHabitSummary, selectIsPro } from '@/stores/selectors';

/** A habit's linked person and reason. Renders nothing without either, or without Pro. */
export function MotivationCard({ habitId }: { habitId: string }): ReactNode {
  const isPro = useAppState(selectIsPro);
  const people = useAppState(selectPeople);
  const habit = useAppState((state) => selectHabitSummary(state, habitId)?.habit);
  if (!isPro || !habit) return null;

  const person = findLinkedPerson(people, habit.personId);
  if (habit.reason) {
    const title = person ? `For ${person.name}` : 'Your reason';
    return <TitledCard title={title} text={`“${habit.reason}”`} />;
  }
  return person ? <TitledCard title="Who it’s for" text={person.name} /> : null;
}

function TitledCard({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Card variant="highlight" style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="labelLarge">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
