import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useAppState } from '@/stores/runtime-context';
import { selectIsOnboarded } from '@/stores/selectors';

import { ProblemScreen } from './problem-screen';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  const isOnboarded = useAppState(selectIsOnboarded);

  return (
    <ProblemScreen
      sceneId="dunes"
      word="Lost?"
      title="There’s nothing here"
      message="That link doesn’t lead anywhere in Sundeck."
    >
      <Button
        label="Back to Sundeck"
        onPress={() => router.dismissTo(isOnboarded ? '/' : '/onboarding')}
      />
    </ProblemScreen>
  );
}
