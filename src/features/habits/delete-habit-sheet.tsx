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
      title={`Delete “${habitTitle}”?`}
      message="Its history, streaks and milestones go with it. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
    />
  );
}
