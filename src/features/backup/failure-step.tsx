import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { PosterTile } from '@/features/poster/poster-tile';
import { useAnnouncement } from '@/hooks/use-announcement';

import { describeFailure, type ImportFailure } from './import-messages';
import { ProgressButton } from './progress-button';

interface FailureStepProps {
  failure: ImportFailure;
  readProgress: number | null;
  onChooseFile: () => void;
}

export function FailureStep({ failure, readProgress, onChooseFile }: FailureStepProps): ReactNode {
  const { title, message } = describeFailure(failure);
  useAnnouncement(`${title}. ${message}`);

  const footer = (
    <ProgressButton
      label="Choose another file"
      busyLabel="Reading your file"
      progress={readProgress}
      onPress={onChooseFile}
    />
  );

  return (
    <Screen header={<TitleBar title="Import" />} footer={footer}>
      <EmptyState
        illustration={<PosterTile sceneId="dunes" word="Not yet" style={styles.poster} />}
        title={title}
        message={message}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        Nothing on this device has changed.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: { width: '46%', maxWidth: 200, aspectRatio: 0.72, transform: [{ rotate: '-4deg' }] },
});
