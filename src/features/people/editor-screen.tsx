import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { FormExitGuard } from '@/components/ui/form-exit-guard';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

interface EditorScreenProps {
  title: string;
  hasChanges: boolean;
  /** Returns false when a field is invalid, which keeps the editor open. */
  onSave: () => boolean;
  /** Present when there is a stored entry to delete. */
  deletion?: { label: string; question: string; consequence: string; onDelete: () => void };
  children: ReactNode;
}

/** The frame of the three People & Why editors: Save, Delete and the discard question. */
export function EditorScreen({
  title,
  hasChanges,
  onSave,
  deletion,
  children,
}: EditorScreenProps): ReactNode {
  const isPro = useAppState(selectIsPro);
  // An editor that is already open survives a lapse, so that typed text is not lost.
  const [wasOpenedWithPro] = useState(isPro);
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!wasOpenedWithPro) return <Redirect href="/people" />;

  function saveEntry(): void {
    // A second press while the modal closes would add the entry twice.
    if (!isFinished) setIsFinished(onSave());
  }

  function deleteEntry(): void {
    deletion?.onDelete();
    setIsConfirmingDeletion(false);
    setIsFinished(true);
  }

  const deleteButton = deletion && (
    <IconButton icon="trash" label={deletion.label} onPress={() => setIsConfirmingDeletion(true)} />
  );

  return (
    <>
      <Screen
        header={<TitleBar title={title} isModal accessory={deleteButton} />}
        footer={<Button label="Save" onPress={saveEntry} />}
      >
        {children}
      </Screen>
      <FormExitGuard hasChanges={hasChanges} isFinished={isFinished} />
      {deletion && (
        <ConfirmationSheet
          isVisible={isConfirmingDeletion}
          title={deletion.question}
          message={deletion.consequence}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteEntry}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
