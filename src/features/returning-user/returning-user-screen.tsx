import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { useRestoreSteps } from './use-restore-steps';
import { WelcomeBackHero } from './welcome-back-hero';

/** "I already use Sundeck". A restored profile ends onboarding, which closes this screen. */
export function ReturningUserScreen(): ReactNode {
  const router = useRouter();
  const { cloudName } = useRuntime().services.sync;
  const isPro = useAppState(selectIsPro);
  const progress = useAppState((state) => state.syncStatus.progress);
  const { activeStep, message, runStep } = useRestoreSteps();
  useAnnouncement(message?.tone === 'info' ? message.title : null);

  const footer = (
    <>
      {message && <Notice {...message} />}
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
    <Screen hero={<WelcomeBackHero />} footer={footer}>
      <ListGroup>
        {isPro ? (
          <ListRow
            icon="check"
            label="Sundeck Pro is active"
            description="Your purchase is on this device"
          />
        ) : (
          <ListRow
            icon="refresh"
            label="Restore purchases"
            description="Brings back Pro and cloud sync"
            trailing={null}
            isBusy={activeStep === 'purchases'}
            isDisabled={activeStep === 'cloud'}
            onPress={() => runStep('purchases')}
          />
        )}
        <ListRow
          icon="download"
          label="Import a backup"
          description="Free, from a file that you exported"
          isDisabled={activeStep !== null}
          onPress={() => router.navigate('/import')}
        />
      </ListGroup>
    </Screen>
  );
}
