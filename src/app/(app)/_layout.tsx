import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { renderScreenLayout } from '@/features/navigation/fold-page';
import { MODAL_OPTIONS, useStackOptions } from '@/features/navigation/use-stack-options';
import { useReminderResponses } from '@/features/reminders/use-reminder-responses';

/** A screen that a deep link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  const stackOptions = useStackOptions();
  useReminderResponses();

  return (
    <Stack screenOptions={stackOptions} screenLayout={renderScreenLayout}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="pro" options={MODAL_OPTIONS} />
      <Stack.Screen name="milestone" options={MODAL_OPTIONS} />
      <Stack.Screen name="people/person" options={MODAL_OPTIONS} />
      <Stack.Screen name="people/goal" options={MODAL_OPTIONS} />
      <Stack.Screen name="people/word" options={MODAL_OPTIONS} />
    </Stack>
  );
}
