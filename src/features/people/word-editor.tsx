import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { TextField } from '@/components/ui/text-field';
import { getVoiceSample } from '@/domain/lines/sample-lines';
import { MAX_LENGTHS, truncateText, wordSchema } from '@/domain/text-fields';
import { CardPreview } from '@/features/poster/card-preview';
import { useTextDraft } from '@/hooks/use-text-draft';
import { selectLineStyle, selectPersonalWord } from '@/stores/line-selectors';
import { updateProfile } from '@/stores/profile-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { EditorScreen } from './editor-screen';
import { EXAMPLE_WORD } from './example-entries';

export function WordEditor(): ReactNode {
  const runtime = useRuntime();
  const personalWord = useAppState(selectPersonalWord);
  const lineStyle = useAppState(selectLineStyle);
  const [initialWord] = useState(personalWord ?? '');
  const word = useTextDraft(wordSchema, initialWord);
  const previewWord = truncateText(word.text, MAX_LENGTHS.word) || EXAMPLE_WORD;

  function saveDraft(): boolean {
    if (!word.validateText()) return false;
    if (word.hasChanges) updateProfile(runtime, { personalWord: word.text });
    return true;
  }

  const deletion = {
    label: 'Delete word',
    question: 'Delete your word?',
    consequence: 'Every card will go back to its habit’s own word.',
    onDelete: () => updateProfile(runtime, { personalWord: null }),
  };

  return (
    <EditorScreen
      title="Your word"
      hasChanges={word.hasChanges}
      onSave={saveDraft}
      deletion={initialWord ? deletion : undefined}
    >
      <TextField
        label="Personal word"
        value={word.text}
        onChangeText={word.setText}
        error={word.error}
        lengthLimit={MAX_LENGTHS.word}
        placeholder={EXAMPLE_WORD}
        autoFocus={!initialWord}
        returnKeyType="done"
      />
      <AppText variant="caption" color="textSecondary">
        One word to live by. It headlines about one card in four.
      </AppText>
      <CardPreview sceneId="lake" word={previewWord} line={getVoiceSample(lineStyle)} />
    </EditorScreen>
  );
}
