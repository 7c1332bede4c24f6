import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TitleBar } from '@/components/ui/title-bar';
import { GOAL_RING_KINDS } from '@/domain/health/ring-goals';
import { RING_KINDS } from '@/domain/records';
import { openHealthSettings } from '@/stores/health-actions';
import { selectAreRingCardsOn, selectIsHealthAvailable } from '@/stores/health-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { AccessNotice } from './access-notice';
import { HealthPoster } from './health-poster';
import { PROVIDER_TEXT } from './health-text';
import { RingCardsSwitch } from './ring-cards-switch';
import { RingGoalRow } from './ring-goal-row';
import { RingSwitch } from './ring-switch';
import { StepsSwitch } from './steps-switch';

export function HealthScreen(): ReactNode {
  const runtime = useRuntime();
  const areRingCardsOn = useAppState(selectAreRingCardsOn);
  const isAvailable = useAppState(selectIsHealthAvailable);
  const { provider } = runtime.services.health;
  const { name, ringExplanation } = PROVIDER_TEXT[provider];
  const hasEditableGoals = provider === 'healthConnect';
  const ringKinds = hasEditableGoals ? GOAL_RING_KINDS : RING_KINDS;

  return (
    <Screen header={<TitleBar title="Health" />}>
      <HealthPoster />
      <AccessNotice />
      <ListGroup>
        <StepsSwitch />
      </ListGroup>
      <Section title="Rings">
        <ListGroup>
          <RingCardsSwitch />
          {areRingCardsOn && ringKinds.map((kind) => <RingSwitch key={kind} kind={kind} />)}
        </ListGroup>
        <AppText variant="caption" color="textSecondary">
          {ringExplanation}
        </AppText>
      </Section>
      {areRingCardsOn && hasEditableGoals && (
        <Section title="Daily goals">
          <ListGroup>
            {GOAL_RING_KINDS.map((kind) => (
              <RingGoalRow key={kind} kind={kind} />
            ))}
          </ListGroup>
        </Section>
      )}
      {isAvailable && (
        <ListGroup>
          <ListRow
            icon="shield"
            label="Manage access"
            description={`Sundeck only reads from ${name}. Cloud sync leaves that data out.`}
            onPress={() => openHealthSettings(runtime)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
