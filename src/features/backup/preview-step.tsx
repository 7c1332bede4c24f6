import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormExitGuard } from '@/components/ui/form-exit-guard';
import { playHaptic } from '@/components/ui/haptics';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TitleBar } from '@/components/ui/title-bar';
import type { WeekdayChoices } from '@/domain/backup/history-catalog';
import type { ImportContent } from '@/domain/backup/import-content';
import type { ImportPreview } from '@/domain/backup/import-preview';
import { UnreadableDataError } from '@/persistence/storage-errors';
import { applyImport, type ImportResult } from '@/stores/import-actions';
import { useRuntime } from '@/stores/runtime-context';

import { OMISSION_MESSAGES } from './import-messages';
import { PreviewHabitRow } from './preview-habit-row';
import { PreviewSummary } from './preview-summary';
import { ProgressButton } from './progress-button';

const READ_ERROR_MESSAGE =
  'Part of your history couldn’t be read. Restart Sundeck and import again.';
const WRITE_ERROR_MESSAGE =
  'The import stopped partway. Free up some space and import again. Nothing is added twice.';

interface PreviewStepProps {
  fileName: string;
  content: ImportContent;
  preview: ImportPreview;
  onCancel: () => void;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({
  fileName,
  content,
  preview,
  onCancel,
  onImported,
}: PreviewStepProps): ReactNode {
  const runtime = useRuntime();
  const [weekdayChoices, setWeekdayChoices] = useState<WeekdayChoices>({});
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { habits, omissions } = preview;
  const isImporting = progress !== null;
  // The import cannot be cancelled, and only this screen reports its result.
  usePreventRemove(isImporting, () => playHaptic('warning'));

  async function importContent(): Promise<void> {
    setErrorMessage(null);
    setProgress(0);
    try {
      onImported(await applyImport(runtime, content, weekdayChoices, setProgress));
      playHaptic('success');
    } catch (error) {
      runtime.services.logger.logError(`Import from source "${content.source}" failed`, error);
      setErrorMessage(
        error instanceof UnreadableDataError ? READ_ERROR_MESSAGE : WRITE_ERROR_MESSAGE,
      );
      setProgress(null);
    }
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <ProgressButton
        label={errorMessage === null ? 'Import' : 'Import again'}
        busyLabel="Importing"
        icon="download"
        progress={progress}
        onPress={importContent}
      />
    </>
  );

  return (
    <Screen header={<TitleBar title="Preview" />} footer={footer}>
      <PreviewSummary fileName={fileName} preview={preview} />
      {habits.length > 0 && (
        <Section title="Coming with you">
          <ListGroup>
            {habits.map((habit) => (
              <PreviewHabitRow
                key={habit.id}
                habit={habit}
                weekdays={weekdayChoices[habit.id] ?? habit.proposedWeekdays}
                onChangeWeekdays={(weekdays) =>
                  setWeekdayChoices({ ...weekdayChoices, [habit.id]: weekdays })
                }
                isReadOnly={isImporting}
              />
            ))}
          </ListGroup>
          {habits.some((habit) => habit.proposedWeekdays !== null) && (
            <AppText variant="caption" color="textSecondary">
              The days are suggested from your history. Tap a habit to change them.
            </AppText>
          )}
          {preview.source === 'backup' && (
            <AppText variant="caption" color="textSecondary">
              Your name, voice, people and goals come too. Newer edits on this device stay.
            </AppText>
          )}
        </Section>
      )}
      {omissions.length > 0 && (
        <Section title="Not carried over">
          <ListGroup>
            {omissions.map((omission) => (
              <ListRow key={omission} {...OMISSION_MESSAGES[omission]} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Button label="Use another file" variant="text" isDisabled={isImporting} onPress={onCancel} />
      <FormExitGuard
        hasChanges={!isImporting && Object.keys(weekdayChoices).length > 0}
        isFinished={false}
      />
    </Screen>
  );
}
