import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormExitGuard } from '@/components/ui/form-exit-guard';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { TitleBar } from '@/components/ui/title-bar';
import { getVoiceSample } from '@/domain/lines/sample-lines';
import { MAX_LENGTHS, nameSchema, truncateText } from '@/domain/text-fields';
import { CardPreview } from '@/features/poster/card-preview';
import { useTextDraft } from '@/hooks/use-text-draft';
import { selectLineStyle } from '@/stores/line-selectors';
import { updateProfile } from '@/stores/profile-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectFirstName } from '@/stores/selectors';

export function NameScreen(): ReactNode {
  const runtime = useRuntime();
  const draft = useTextDraft(nameSchema, useAppState(selectFirstName));
  const [isSaved, setIsSaved] = useState(false);
  const lineStyle = useAppState(selectLineStyle);
  const previewName = truncateText(draft.text, MAX_LENGTHS.name) || lineStyle.firstName;

  function saveName(): void {
    if (!draft.validateText()) return;
    updateProfile(runtime, { firstName: draft.text });
    setIsSaved(true);
  }

  return (
    <Screen header={<TitleBar title="Name" />} footer={<Button label="Save" onPress={saveName} />}>
      <AppText color="textSecondary">Your cards greet you by this name.</AppText>
      <TextField
        label="First name"
        value={draft.text}
        error={draft.error}
        lengthLimit={MAX_LENGTHS.name}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onChangeText={draft.setText}
        onSubmitEditing={saveName}
      />
      <CardPreview sceneId="lake" line={getVoiceSample({ ...lineStyle, firstName: previewName })} />
      <FormExitGuard hasChanges={draft.hasChanges} isFinished={isSaved} />
    </Screen>
  );
}
