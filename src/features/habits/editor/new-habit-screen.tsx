import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import type { HabitInput } from '@/domain/habits';
import { reopenDay } from '@/stores/deck-actions';
import { createHabit } from '@/stores/habit-actions';
import { useRuntime } from '@/stores/runtime-context';
import { selectCanAddHabit, selectHabitSummary, selectIsDayClosed } from '@/stores/selectors';

import { PRO_THEN_NEW_HABIT_HREF } from '../habit-routes';
import { NEW_HABIT_DRAFT } from './habit-draft';
import { HabitForm, type EditorFieldComponents, type FormStatus } from './habit-form';

export function NewHabitScreen(fieldComponents: EditorFieldComponents): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  // Read once, because saving the fourth habit reaches the limit while this screen is open.
  const [wasOpenedAtLimit] = useState(() => !selectCanAddHabit(runtime.store.getState()));
  const [status, setStatus] = useState<FormStatus>('editing');

  function saveHabit(input: HabitInput): void {
    const habitId = createHabit(runtime, input);
    if (habitId === null) {
      // Pro has lapsed since the editor opened. The draft stays beneath the Pro screen.
      router.navigate('/pro');
      return;
    }
    const state = runtime.store.getState();
    const isDueToday = selectHabitSummary(state, habitId)?.outcome !== 'unscheduled';
    setStatus(isDueToday && selectIsDayClosed(state) ? 'submitted' : 'finished');
  }

  function confirmReopen(): void {
    reopenDay(runtime);
    setStatus('finished');
  }

  if (wasOpenedAtLimit) return <Redirect href={PRO_THEN_NEW_HABIT_HREF} />;

  return (
    <HabitForm
      {...fieldComponents}
      title="New habit"
      savedDraft={NEW_HABIT_DRAFT}
      status={status}
      onSave={saveHabit}
    >
      <ConfirmationSheet
        isVisible={status === 'submitted'}
        title="Reopen today?"
        message="Your habit is saved. It’s due today, but you’ve already closed the day."
        confirmLabel="Reopen"
        cancelLabel="Keep it closed"
        onConfirm={confirmReopen}
        onCancel={() => setStatus('finished')}
      />
    </HabitForm>
  );
}
