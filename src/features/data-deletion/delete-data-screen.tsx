import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { PosterTile } from '@/features/poster/poster-tile';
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

  async function confirmDeletion(scope: DeletionScope): Promise<void> {
    setIsConfirming(false);
    await startDeletion(scope);
  }

  const footer = (
    <>
      {failure && <Notice tone="error" {...failure} />}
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
    <Screen header={<TitleBar title="Delete all data" />} footer={footer}>
      {!failure && (
        <PosterTile
          sceneId="lake"
          word="Start over"
          caption="Back to an empty deck."
          style={styles.poster}
        />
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

const styles = StyleSheet.create({
  poster: { flexGrow: 1, minHeight: 150, maxHeight: 340 },
});
