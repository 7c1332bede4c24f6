import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormExitGuard } from '@/components/ui/form-exit-guard';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { TitleBar } from '@/components/ui/title-bar';
import { getTextError, MAX_LENGTHS, nameSchema } from '@/domain/text-fields';
import { updateProfile } from '@/stores/profile-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectFirstName } from '@/stores/selectors';

export function NameScreen(): ReactNode {
  const runtime = useRuntime();
  const savedName = useAppState(selectFirstName);
  const [firstName, setFirstName] = useState(savedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const error = getTextError(nameSchema, firstName);

  function saveName(): void {
    setHasSubmitted(true);
    if (error) return;
    updateProfile(runtime, { firstName });
    setIsSaved(true);
  }

  return (
    <Screen header={<TitleBar title="Name" />} footer={<Button label="Save" onPress={saveName} />}>
      <AppText color="textSecondary">Your cards greet you by this name.</AppText>
      <TextField
        label="First name"
        value={firstName}
        error={hasSubmitted ? error : null}
        lengthLimit={MAX_LENGTHS.name}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onChangeText={setFirstName}
        onSubmitEditing={saveName}
      />
      <FormExitGuard hasChanges={firstName !== savedName} isFinished={isSaved} />
    </Screen>
  );
}
