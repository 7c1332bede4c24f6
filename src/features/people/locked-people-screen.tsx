import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { getPersonSample } from '@/domain/lines/sample-lines';
import { CardPreview } from '@/features/poster/card-preview';
import { selectLineStyle } from '@/stores/line-selectors';
import { selectHasPeopleEntries } from '@/stores/people-selectors';
import { useAppState } from '@/stores/runtime-context';

import { EXAMPLE_NAME, EXAMPLE_WORD } from './example-entries';

const FEATURES = [
  { icon: 'heart', label: 'Supporters', description: 'Cards name your people' },
  { icon: 'speech', label: 'Goals', description: 'Cards quote your why' },
  { icon: 'sun', label: 'Your word', description: 'Headlines some cards' },
] as const;

/** What People & Why shows while the Pro gate is closed. */
export function LockedPeopleScreen(): ReactNode {
  const router = useRouter();
  const lineStyle = useAppState(selectLineStyle);
  const hasEntries = useAppState(selectHasPeopleEntries);

  function openProScreen(): void {
    router.navigate('/pro');
  }

  return (
    <Screen
      header={<TitleBar title="People & Why" />}
      footer={<Button label="Unlock with Pro" onPress={openProScreen} />}
    >
      {hasEntries && (
        <Notice message="Everything you added here is saved. It returns to your cards with Pro." />
      )}
      <CardPreview
        sceneId="aurora"
        word={EXAMPLE_WORD}
        line={getPersonSample({ name: EXAMPLE_NAME, relation: 'partner' }, lineStyle)}
      />
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow
            key={feature.label}
            {...feature}
            trailing={<Badge icon="lock" />}
            onPress={openProScreen}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
