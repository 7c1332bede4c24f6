import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';

import type { Services } from '@/services/services';
import { createRuntime } from '@/stores/runtime';

import { AppProviders } from './app-providers';

const ROUTES = require.context('./app', true, /\.tsx$/);

// `LaunchGate` hides the splash screen when the fonts and the stored data are loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [runtime] = useState(() => createRuntime(services));

  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
