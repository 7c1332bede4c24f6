import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Habit } from '@/domain/records';
import { archiveHabits, deleteHabit } from '@/stores/habit-actions';
import { useRuntime } from '@/stores/runtime-context';

import { DeleteHabitSheet } from '../delete-habit-sheet';

interface RemovalActionsProps {
  habit: Habit;
  onRemoved: () => void;
}

/** Archive and Delete, each behind a confirmation. */
export function RemovalActions({ habit, onRemoved }: RemovalActionsProps): ReactNode {
  const runtime = useRuntime();
  const [visibleSheet, setVisibleSheet] = useState<'archive' | 'delete' | null>(null);

  function confirmArchive(): void {
    archiveHabits(runtime, [habit.id]);
    setVisibleSheet(null);
    onRemoved();
  }

  function confirmDelete(): void {
    deleteHabit(runtime, habit.id);
    setVisibleSheet(null);
    onRemoved();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="archive"
          label="Archive habit"
          trailing={null}
          onPress={() => setVisibleSheet('archive')}
        />
        <ListRow
          icon="trash"
          label="Delete habit"
          isDestructive
          trailing={null}
          onPress={() => setVisibleSheet('delete')}
        />
      </ListGroup>
      <ConfirmationSheet
        isVisible={visibleSheet === 'archive'}
        title="Archive this habit?"
        message="It leaves your deck and keeps its history. You’ll find it under Archived."
        confirmLabel="Archive"
        onConfirm={confirmArchive}
        onCancel={() => setVisibleSheet(null)}
      />
      <DeleteHabitSheet
        isVisible={visibleSheet === 'delete'}
        habitTitle={habit.title}
        onConfirm={confirmDelete}
        onCancel={() => setVisibleSheet(null)}
      />
    </>
  );
}
