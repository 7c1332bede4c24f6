import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/features/navigation/use-stack-options';
import { NameDraftProvider } from '@/features/onboarding/name-draft';

/** A step that a deep link opens has the first step beneath it. */
export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout(): ReactNode {
  const stackOptions = useStackOptions();

  return (
    <NameDraftProvider>
      <Stack screenOptions={stackOptions} />
    </NameDraftProvider>
  );
}
