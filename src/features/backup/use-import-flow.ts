import { useRef, useState } from 'react';

import { AmbiguousDateError, type DateOrderQuestion } from '@/domain/backup/date-order';
import type { DateOrder } from '@/domain/backup/date-parsing';
import type { ImportContent } from '@/domain/backup/import-content';
import { ImportError } from '@/domain/backup/import-error';
import { buildImportPreview, type ImportPreview } from '@/domain/backup/import-preview';
import type { PickedFile } from '@/services/files';
import { readImportFile, type ImportResult } from '@/stores/import-actions';
import { useRuntime } from '@/stores/runtime-context';

import type { ImportFailure } from './import-messages';

type ImportStep =
  | { kind: 'start' }
  | { kind: 'dateOrder'; file: PickedFile; question: DateOrderQuestion }
  | { kind: 'preview'; fileName: string; content: ImportContent; preview: ImportPreview }
  | { kind: 'success'; preview: ImportPreview; result: ImportResult }
  | { kind: 'failure'; failure: ImportFailure };

interface ImportFlow {
  step: ImportStep;
  /** The fraction of the chosen file that is parsed, or null while no file is being read. */
  readProgress: number | null;
  setStep(step: ImportStep): void;
  chooseFile(): Promise<void>;
  readFile(file: PickedFile, dateOrder: DateOrder | null): Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const runtime = useRuntime();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const [readProgress, setReadProgress] = useState<number | null>(null);
  const isPickerOpenRef = useRef(false);

  function showFailure(error: unknown): void {
    if (error instanceof ImportError) {
      setStep({ kind: 'failure', failure: error.problem });
    } else {
      runtime.services.logger.logError('Opening the import file failed', error);
      setStep({ kind: 'failure', failure: { code: 'unreadableFile' } });
    }
  }

  async function readFile(file: PickedFile, dateOrder: DateOrder | null): Promise<void> {
    setReadProgress(0);
    try {
      const content = await readImportFile(runtime, file, dateOrder, setReadProgress);
      const preview = buildImportPreview(content, runtime.store.getState().catalog);
      setStep({ kind: 'preview', fileName: file.name, content, preview });
    } catch (error) {
      if (error instanceof AmbiguousDateError) {
        setStep({ kind: 'dateOrder', file, question: error.question });
      } else {
        showFailure(error);
      }
    }
    setReadProgress(null);
  }

  async function chooseFile(): Promise<void> {
    // The system picker rejects a second request, which a double tap would send.
    if (isPickerOpenRef.current) return;

    isPickerOpenRef.current = true;
    const file = await runtime.services.files.pickFile().catch(showFailure);
    isPickerOpenRef.current = false;
    if (file) await readFile(file, null);
  }

  return { step, readProgress, setStep, chooseFile, readFile };
}
