import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/use-close-screen';

import { ConfirmationSheet } from './confirmation-sheet';

interface FormExitGuardProps {
  hasChanges: boolean;
  /** Set it after saving or deleting. The guard then closes the screen without asking. */
  isFinished: boolean;
}

/** Asks before Close, the back gesture or Android's back button discards unsaved edits. */
export function FormExitGuard({ hasChanges, isFinished }: FormExitGuardProps): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useEffectEvent(useCloseScreen());
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="Your edits haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
