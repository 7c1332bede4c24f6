import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { LaunchGate } from '@/features/launch/launch-gate';
import { StorageBanner } from '@/features/launch/storage-banner';
import { PageFrameProvider, renderScreenLayout } from '@/features/navigation/fold-page';
import { NavigationTheme } from '@/features/navigation/navigation-theme';
import { MODAL_OPTIONS, useStackOptions } from '@/features/navigation/use-stack-options';
import { useAppState } from '@/stores/runtime-context';
import { selectIsOnboarded } from '@/stores/selectors';

export { RenderErrorScreen as ErrorBoundary } from '@/features/launch/render-error-screen';

export default function RootLayout(): ReactNode {
  const isOnboarded = useAppState(selectIsOnboarded);
  const stackOptions = useStackOptions();

  return (
    <NavigationTheme>
      <PageFrameProvider>
        <LaunchGate>
          <Stack screenOptions={stackOptions} screenLayout={renderScreenLayout}>
            <Stack.Protected guard={isOnboarded}>
              <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={!isOnboarded}>
              <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Screen name="privacy" options={MODAL_OPTIONS} />
            <Stack.Screen name="terms" options={MODAL_OPTIONS} />
          </Stack>
          <StorageBanner />
        </LaunchGate>
      </PageFrameProvider>
    </NavigationTheme>
  );
}
