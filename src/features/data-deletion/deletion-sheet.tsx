import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Sheet } from '@/components/ui/sheet';
import { isSubscriptionPlan } from '@/domain/entitlement';
import type { AppState } from '@/stores/app-state';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectHasCloudCopy } from '@/stores/sync/sync-selectors';

import type { DeletionScope } from './use-data-deletion';

interface DeletionSheetProps {
  isVisible: boolean;
  onConfirm: (scope: DeletionScope) => void;
  onCancel: () => void;
}

function selectIsSubscribed({ entitlement }: AppState): boolean {
  const plan = entitlement?.active ? entitlement.plan : null;
  return plan !== null && isSubscriptionPlan(plan);
}

/** The confirmation. With a cloud copy, it also asks whether that goes too. */
export function DeletionSheet({ isVisible, onConfirm, onCancel }: DeletionSheetProps): ReactNode {
  const { cloudName } = useRuntime().services.sync;
  const hasCloudCopy = useAppState(selectHasCloudCopy);
  const isSubscribed = useAppState(selectIsSubscribed);
  const warning = isSubscribed
    ? 'This can’t be undone, and billing for Pro continues.'
    : 'This can’t be undone.';

  if (!hasCloudCopy) {
    return (
      <ConfirmationSheet
        isVisible={isVisible}
        title="Delete everything?"
        message={`All your habits and history will be gone. ${warning}`}
        confirmLabel="Delete everything"
        isDestructive
        onConfirm={() => onConfirm('device')}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={`Delete your ${cloudName} copy too?`}
      message={`Deleting everywhere also clears your habits, people and goals from your other devices when they next sync. ${warning}`}
      onClose={onCancel}
    >
      <Button
        label="Delete everywhere"
        variant="destructive"
        onPress={() => onConfirm('deviceAndCloud')}
      />
      <Button
        label="Delete on this device only"
        variant="secondary"
        onPress={() => onConfirm('device')}
      />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Sheet>
  );
}
