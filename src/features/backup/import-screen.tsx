import type { ReactNode } from 'react';

import { DateOrderStep } from './date-order-step';
import { FailureStep } from './failure-step';
import { PreviewStep } from './preview-step';
import { StartStep } from './start-step';
import { SuccessStep } from './success-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen(): ReactNode {
  const { step, readProgress, setStep, chooseFile, readFile } = useImportFlow();

  switch (step.kind) {
    case 'start':
      return <StartStep readProgress={readProgress} onChooseFile={chooseFile} />;
    case 'dateOrder':
      return (
        <DateOrderStep
          question={step.question}
          readProgress={readProgress}
          onAnswer={(dateOrder) => readFile(step.file, dateOrder)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          fileName={step.fileName}
          content={step.content}
          preview={step.preview}
          onCancel={() => setStep({ kind: 'start' })}
          onImported={(result) => setStep({ kind: 'success', preview: step.preview, result })}
        />
      );
    case 'success':
      return <SuccessStep preview={step.preview} result={step.result} />;
    case 'failure':
      return (
        <FailureStep failure={step.failure} readProgress={readProgress} onChooseFile={chooseFile} />
      );
  }
}
