import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';

interface DeleteHabitSheetProps {
  isVisible: boolean;
  habitTitle: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteHabitSheet({ habitTitle, ...sheetProps }: DeleteHabitSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Delete this habit?"
      message={`This deletes “${habitTitle}” with all its history, streaks and milestones. It can’t be undone.`}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
