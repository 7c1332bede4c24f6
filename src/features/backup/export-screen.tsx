import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { BannerPoster } from '@/features/poster/banner-poster';
import { formatCount } from '@/formatting/count-text';
import { UnreadableDataError } from '@/persistence/storage-errors';
import { shareExport, type ExportFormat } from '@/stores/export-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { ProgressButton } from './progress-button';

const OUTCOME_NOTICES = {
  // The share sheet does not report whether the user saved the file.
  shared: {
    tone: 'success',
    message: 'File created. If you didn’t save or send it, export again.',
  },
  unreadable: {
    tone: 'error',
    message: 'Part of your history couldn’t be read. Restart Sundeck and try again.',
  },
  failed: {
    tone: 'error',
    message: 'The file couldn’t be shared. Free up some space and try again.',
  },
} as const;

export function ExportScreen(): ReactNode {
  const runtime = useRuntime();
  const habitCount = useAppState((state) => state.catalog.habits.length);
  const [format, setFormat] = useState<ExportFormat>('backup');
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<keyof typeof OUTCOME_NOTICES | null>(null);

  function selectFormat(nextFormat: ExportFormat): void {
    setFormat(nextFormat);
    setOutcome(null);
  }

  async function exportFile(): Promise<void> {
    setOutcome(null);
    setProgress(0);
    try {
      await shareExport(runtime, format, setProgress);
      setOutcome('shared');
    } catch (error) {
      runtime.services.logger.logError(`Export of format "${format}" failed`, error);
      setOutcome(error instanceof UnreadableDataError ? 'unreadable' : 'failed');
    }
    setProgress(null);
  }

  const footer = (
    <>
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} />}
      <ProgressButton
        label={format === 'backup' ? 'Export backup' : 'Export spreadsheet'}
        busyLabel="Preparing your file"
        icon="share"
        progress={progress}
        onPress={exportFile}
      />
    </>
  );

  return (
    <Screen header={<TitleBar title="Export" />} footer={footer}>
      <BannerPoster
        sceneId="orchard"
        word="Yours to keep"
        caption={
          habitCount === 0 ? 'No habits yet' : `${formatCount(habitCount, 'habit')}, from day one`
        }
      />
      <OptionGroup label="Format">
        <OptionCard
          title="Full backup"
          description="Habits, history, people and goals. Sundeck imports it on any phone."
          isSelected={format === 'backup'}
          onPress={() => selectFormat('backup')}
        />
        <OptionCard
          title="Spreadsheet"
          description="A CSV with a row for each habit and day, for Excel, Numbers or Google Sheets."
          isSelected={format === 'csv'}
          onPress={() => selectFormat('csv')}
        />
      </OptionGroup>
      {outcome === null && (
        <Notice
          icon="shield"
          message="The file isn’t encrypted, so keep it somewhere private. Your purchase and health readings are never in it."
        />
      )}
    </Screen>
  );
}
