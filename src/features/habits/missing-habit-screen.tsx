import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { PosterFan } from '@/features/poster/poster-fan';

/** Shown for an outdated link, and when another device deletes the open habit. */
export function MissingHabitScreen(): ReactNode {
  const router = useRouter();

  return (
    <Screen
      header={<TitleBar title="Habit" />}
      footer={<Button label="See your habits" onPress={() => router.dismissTo('/habits')} />}
    >
      <EmptyState
        illustration={<PosterFan sceneIds={['aurora', 'dunes', 'rooftops']} word="Gone" />}
        title="This habit is gone"
        message="It was deleted here or on another device."
      />
    </Screen>
  );
}
