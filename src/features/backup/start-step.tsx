import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TitleBar } from '@/components/ui/title-bar';
import { BannerPoster } from '@/features/poster/banner-poster';

import { SOURCE_NAMES } from './import-messages';
import { ProgressButton } from './progress-button';

interface StartStepProps {
  readProgress: number | null;
  onChooseFile: () => void;
}

export function StartStep({ readProgress, onChooseFile }: StartStepProps): ReactNode {
  const footer = (
    <ProgressButton
      label="Choose a file"
      busyLabel="Reading your file"
      icon="document"
      progress={readProgress}
      onPress={onChooseFile}
    />
  );

  return (
    <Screen header={<TitleBar title="Import" />} footer={footer}>
      <BannerPoster sceneId="balloons" word="Move in" caption="Your streaks come with you" />
      <Section title="Bring your habits from">
        <ListGroup>
          <ListRow icon="deck" label="Sundeck" description="A full backup or a spreadsheet" />
          <ListRow
            icon="refresh"
            label={SOURCE_NAMES.loop}
            description="The ZIP from “Export as CSV”"
          />
          <ListRow icon="calendar" label={SOURCE_NAMES.habitBull} description="Its CSV export" />
        </ListGroup>
      </Section>
      <Notice
        icon="shield"
        message="You see a preview first. An import never deletes a habit or a completed day."
      />
    </Screen>
  );
}
