import type { ReactNode } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} onClose={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </Sheet>
  );
}
