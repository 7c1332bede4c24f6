import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { LargeTitle } from '@/components/ui/large-title';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { VOICE_NAMES } from '@/formatting/voice-text';
import { useAppState } from '@/stores/runtime-context';
import { selectFirstName, selectIsPro, selectVoice } from '@/stores/selectors';

/** The parts that other features supply. */
interface SettingsScreenProps {
  proBanner: ReactNode;
  reminderNotice: ReactNode;
  healthRows: ReactNode;
  syncRow: ReactNode;
  purchaseRows: ReactNode;
}

export function SettingsScreen({
  proBanner,
  reminderNotice,
  healthRows,
  syncRow,
  purchaseRows,
}: SettingsScreenProps): ReactNode {
  const router = useRouter();
  const firstName = useAppState(selectFirstName);
  const voice = useAppState(selectVoice);
  const isPro = useAppState(selectIsPro);

  return (
    <Screen>
      <LargeTitle title="Settings" />
      {proBanner}
      {reminderNotice}
      <SettingsGroup title="Your cards">
        <ListRow
          icon="person"
          label="Name"
          value={firstName}
          onPress={() => router.navigate('/name')}
        />
        <ListRow
          icon="speech"
          label="Voice"
          value={VOICE_NAMES[voice]}
          onPress={() => router.navigate('/voice')}
        />
        <ListRow
          icon="heart"
          label="People & Why"
          isLocked={!isPro}
          onPress={() => router.navigate('/people')}
        />
      </SettingsGroup>
      <SettingsGroup title="Health">{healthRows}</SettingsGroup>
      <SettingsGroup title="Your data">
        {syncRow}
        <ListRow icon="share" label="Export" onPress={() => router.navigate('/export')} />
        <ListRow icon="download" label="Import" onPress={() => router.navigate('/import')} />
      </SettingsGroup>
      <SettingsGroup title="About">
        {purchaseRows}
        <ListRow icon="shield" label="Privacy" onPress={() => router.navigate('/privacy')} />
        <ListRow icon="document" label="Terms" onPress={() => router.navigate('/terms')} />
      </SettingsGroup>
      <ListGroup>
        <ListRow
          icon="trash"
          label="Delete all data"
          isDestructive
          onPress={() => router.navigate('/delete-data')}
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        No account. No ads. No tracking.
      </AppText>
    </Screen>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <ListGroup>{children}</ListGroup>
    </Section>
  );
}
