import { Redirect, useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { HabitSummary } from '@/domain/habit-summary';
import type { HabitInput } from '@/domain/habits';
import { updateHabit } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectHabitSummary } from '@/stores/selectors';

import { isEditable } from '../habit-permissions';
import { getDetailHref } from '../habit-routes';
import { MissingHabitScreen } from '../missing-habit-screen';
import { createDraft } from './habit-draft';
import { HabitForm, type EditorFieldComponents, type FormStatus } from './habit-form';
import { RemovalActions } from './removal-actions';

interface EditHabitScreenProps extends EditorFieldComponents {
  habitId: string;
}

export function EditHabitScreen({ habitId, ...fieldComponents }: EditHabitScreenProps): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const storedSummary = useAppState((state) => selectHabitSummary(state, habitId));
  // Read once, so that a lapse of Pro does not discard the draft.
  const [wasEditableOnOpen] = useState(storedSummary !== undefined && isEditable(storedSummary));
  const [status, setStatus] = useState<FormStatus>('editing');
  // Keeps the form on screen during the transition that follows Archive or Delete.
  const [removedSummary, setRemovedSummary] = useState<HabitSummary | null>(null);
  const summary = removedSummary ?? storedSummary;

  useEffect(() => {
    if (removedSummary) router.dismissTo('/habits');
  }, [removedSummary, router]);

  function saveHabit(input: HabitInput): void {
    const isSaved = updateHabit(runtime, habitId, input);
    if (isSaved) setStatus('finished');
    else router.navigate('/pro');
  }

  if (!summary) return <MissingHabitScreen />;
  if (!wasEditableOnOpen) return <Redirect href={getDetailHref(habitId)} />;

  return (
    <HabitForm
      {...fieldComponents}
      title="Edit habit"
      savedDraft={createDraft(summary)}
      status={removedSummary ? 'submitted' : status}
      onSave={saveHabit}
    >
      <RemovalActions habit={summary.habit} onRemoved={() => setRemovedSummary(summary)} />
    </HabitForm>
  );
}
