import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/stores/runtime-context';

import { ProblemScreen } from './problem-screen';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useRuntime().services;

  useEffect(() => {
    logger.logError('Rendering failed', error);
    SplashScreen.hide();
  }, [logger, error]);

  return (
    <ProblemScreen
      sceneId="falls"
      word="Oops"
      title="Something went wrong"
      message="This screen couldn’t be shown. Your habits and history are safe."
    >
      {/* This screen replaces the root layout, and with it the status bar's style. */}
      <StatusBar style="auto" />
      <Button label="Try again" onPress={retry} />
    </ProblemScreen>
  );
}
