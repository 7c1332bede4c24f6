import { useState, type ReactNode } from 'react';

import { findRecord } from '@/domain/catalog';
import { getReasonSample } from '@/domain/lines/sample-lines';
import { MAX_LENGTHS, reasonSchema, truncateText } from '@/domain/text-fields';
import { CardPreview } from '@/features/poster/card-preview';
import { useTextDraft } from '@/hooks/use-text-draft';
import { selectLineStyle } from '@/stores/line-selectors';
import { deleteGoal, saveGoal } from '@/stores/people-actions';
import { selectGoals } from '@/stores/people-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { EditorScreen } from './editor-screen';
import { EXAMPLE_REASON } from './example-entries';
import { ReasonField } from './reason-field';

/** Edits the goal with `goalId`, or adds one when there is none. */
export function GoalEditor({ goalId }: { goalId?: string }): ReactNode {
  const runtime = useRuntime();
  const goals = useAppState(selectGoals);
  const lineStyle = useAppState(selectLineStyle);
  const [goal] = useState(goalId ? findRecord(goals, goalId) : undefined);
  const reason = useTextDraft(reasonSchema, goal?.reasonText);
  const previewReason = truncateText(reason.text, MAX_LENGTHS.reason) || EXAMPLE_REASON;

  function saveDraft(): boolean {
    if (!reason.validateText()) return false;
    if (reason.hasChanges) saveGoal(runtime, { id: goal?.id, reasonText: reason.text });
    return true;
  }

  return (
    <EditorScreen
      title={goal ? 'Edit goal' : 'New goal'}
      hasChanges={reason.hasChanges}
      onSave={saveDraft}
      deletion={
        goal && {
          label: 'Delete goal',
          question: 'Delete this goal?',
          consequence: 'Your cards will stop quoting it.',
          onDelete: () => deleteGoal(runtime, goal.id),
        }
      }
    >
      <ReasonField
        value={reason.text}
        onChangeText={reason.setText}
        error={reason.error}
        placeholder="What is it all for?"
        autoFocus={!goal}
      />
      <CardPreview sceneId="summit" line={getReasonSample(previewReason, lineStyle)} />
    </EditorScreen>
  );
}
