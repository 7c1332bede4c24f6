import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { ImportPreview } from '@/domain/backup/import-preview';
import { SCENE_IDS, type SceneId } from '@/domain/scenes';
import { PosterFan } from '@/features/poster/poster-fan';
import { formatCount } from '@/formatting/count-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { selectMustChooseFour } from '@/stores/entitlement-selectors';
import type { ImportResult } from '@/stores/import-actions';
import { useAppState } from '@/stores/runtime-context';
import { selectIsOnboarded } from '@/stores/selectors';

interface SuccessStepProps {
  preview: ImportPreview;
  result: ImportResult;
}

export function SuccessStep({ preview, result }: SuccessStepProps): ReactNode {
  const router = useRouter();
  const isOnboarded = useAppState(selectIsOnboarded);
  const mustChooseFour = useAppState(selectMustChooseFour);
  const { title, message } = describeResult(result);
  useAnnouncement(`${title}. ${message}`);

  function returnToOnboarding(): void {
    // `dismissTo` pops one stack only, and onboarding has its own beneath this screen.
    if (router.canDismiss()) router.dismiss();
    router.dismissTo('/onboarding');
  }

  function renderButtons(): ReactNode {
    if (!isOnboarded) {
      return <Button label="Add your name" onPress={returnToOnboarding} />;
    }
    if (mustChooseFour) {
      return (
        <>
          <Button
            label="Choose four"
            onPress={() => router.dismissTo('/choose-four', { withAnchor: true })}
          />
          <Button label="Decide later" variant="text" onPress={() => router.dismissTo('/')} />
        </>
      );
    }
    return <Button label="Open today’s deck" onPress={() => router.dismissTo('/')} />;
  }

  return (
    <Screen footer={renderButtons()}>
      <EmptyState
        illustration={<PosterFan sceneIds={chooseScenes(preview)} word="All here" />}
        title={title}
        message={message}
      />
      {mustChooseFour && (
        <Notice message="The free deck holds four habits. The others keep their history and streaks." />
      )}
    </Screen>
  );
}

function describeResult({ habitCount, completionCount }: ImportResult): {
  title: string;
  message: string;
} {
  const additions = [
    ...(habitCount > 0 ? [formatCount(habitCount, 'habit')] : []),
    ...(completionCount > 0 ? [formatCount(completionCount, 'completion')] : []),
  ];
  if (additions.length === 0) {
    return {
      title: 'Already up to date',
      message: 'This device has every habit and completion in that file.',
    };
  }
  return { title: 'Your history is here', message: `Added ${additions.join(' and ')}.` };
}

/** Returns three different scenes, those of the imported habits first. */
function chooseScenes({ habits }: ImportPreview): [SceneId, SceneId, SceneId] {
  const sceneIds = new Set<SceneId>([...habits.map((habit) => habit.sceneId), ...SCENE_IDS]);
  const [front = 'trail', left = 'summit', right = 'lake'] = sceneIds;
  return [left, front, right];
}
