import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { startEffects } from '@/effects/start-effects';
import { CalendarPreferencesProvider } from '@/hooks/use-calendar-preferences';
import { ReduceMotionProvider } from '@/hooks/use-reduce-motion';
import { AppThemeProvider } from '@/hooks/use-theme';
import { loadStoredData } from '@/stores/launch-actions';
import { logFailure, type Runtime } from '@/stores/runtime';
import { RuntimeContext } from '@/stores/runtime-context';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Loads the stored data, runs the effects once it is loaded, and provides the app's contexts. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const isReady = useStore(runtime.store, (state) => state.loadStatus === 'ready');

  useEffect(() => logFailure(runtime, 'Launch', loadStoredData(runtime)), [runtime]);
  useEffect(() => (isReady ? startEffects(runtime) : undefined), [runtime, isReady]);

  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <AppThemeProvider>
          <ReduceMotionProvider>
            <CalendarPreferencesProvider>{children}</CalendarPreferencesProvider>
          </ReduceMotionProvider>
        </AppThemeProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
