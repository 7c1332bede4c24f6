import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { PosterHero } from '@/features/poster/poster-hero';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { useRestoreSteps } from './use-restore-steps';

/** "I already use Sundeck". A restored profile ends onboarding, which closes this screen. */
export function ReturningUserScreen(): ReactNode {
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const { cloudName } = useRuntime().services.sync;
  const isPro = useAppState(selectIsPro);
  const progress = useAppState((state) => state.syncStatus.progress);
  const { activeStep, message, isMessageVisible, dismissMessage, runStep } = useRestoreSteps();

  function openImport(): void {
    dismissMessage();
    router.navigate('/import');
  }

  const hero = (
    <PosterHero
      sceneId="cabin"
      word="Welcome back"
      caption="Pick up where you left off."
      style={styles.hero}
    >
      <IconButton icon="chevronLeft" label="Back" variant="poster" onPress={closeScreen} />
    </PosterHero>
  );

  const footer = (
    <>
      {progress !== null && <ProgressBar label="Restore progress" fraction={progress} />}
      <Button
        icon="cloud"
        label={activeStep === 'cloud' ? 'Getting your habits…' : `Restore from ${cloudName}`}
        isBusy={activeStep === 'cloud'}
        isDisabled={activeStep === 'purchases'}
        onPress={() => runStep('cloud')}
      />
    </>
  );

  return (
    <Screen hero={hero} footer={footer}>
      <ListGroup>
        {isPro ? (
          <ListRow
            icon="check"
            label="Sundeck Pro is active"
            description="Cloud sync is unlocked"
          />
        ) : (
          <ListRow
            icon="refresh"
            label="Restore purchases"
            description="Brings back Pro and sync"
            trailing={null}
            isBusy={activeStep === 'purchases'}
            isDisabled={activeStep === 'cloud'}
            onPress={() => runStep('purchases')}
          />
        )}
        <ListRow
          icon="download"
          label="Import a backup"
          description="Free, from a saved file"
          isDisabled={activeStep !== null}
          onPress={openImport}
        />
      </ListGroup>
      {message && (
        <ConfirmationSheet
          {...message}
          isVisible={isMessageVisible}
          confirmLabel="Import a backup instead"
          cancelLabel="Close"
          onConfirm={openImport}
          onCancel={dismissMessage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The scene takes nearly all free height.
  hero: { flexGrow: 100, gap: 0 },
});
