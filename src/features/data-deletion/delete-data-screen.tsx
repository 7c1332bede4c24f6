import { useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { playHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { BannerPoster } from '@/features/poster/banner-poster';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { DeletionSheet } from './deletion-sheet';
import { DeletionSummary } from './deletion-summary';
import { useDataDeletion, type DeletionScope } from './use-data-deletion';

export function DeleteDataScreen(): ReactNode {
  const router = useRouter();
  const isPro = useAppState(selectIsPro);
  const { isDeleting, failure, startDeletion } = useDataDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  // The deletion cannot be cancelled, and only this screen reports its failure.
  usePreventRemove(isDeleting, () => playHaptic('warning'));

  async function confirmDeletion(scope: DeletionScope): Promise<void> {
    setIsConfirming(false);
    await startDeletion(scope);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const footer = (
    <>
      <Button
        label={isDeleting ? 'Deleting…' : 'Delete all data'}
        variant="destructive"
        isBusy={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      <Button
        label="Export a backup first"
        variant="text"
        isDisabled={isDeleting}
        onPress={() => router.navigate('/export')}
      />
    </>
  );

  return (
    <Screen header={<TitleBar title="Delete all data" />} footer={footer} scrollRef={scrollRef}>
      {failure ? (
        <Notice tone="error" {...failure} />
      ) : (
        <BannerPoster sceneId="lake" word="Start over" caption="Back to an empty deck" />
      )}
      <DeletionSummary />
      {isPro && (
        <Notice
          icon="creditCard"
          title="Pro stays yours"
          message="It comes back by itself. A subscription keeps billing until you cancel it."
        />
      )}
      <DeletionSheet
        isVisible={isConfirming}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
