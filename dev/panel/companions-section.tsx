import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import type { CardCommand, CompanionDay } from '@/domain/companions/protocol';
import { addDays, MS_PER_DAY } from '@/domain/dates';

import { PanelActions, PanelSection } from './panel-controls';
import type { DevServices } from '../dev-services';

export function CompanionsSection({ services }: { services: DevServices }): ReactNode {
  const { clock, companions, idGenerator } = services;
  const { snapshot, publishCount, queuedCommands } = useStore(companions.store);
  const [lastCommand, setLastCommand] = useState<CardCommand | null>(null);

  const today = snapshot?.days[0];
  if (!snapshot || !today) return null;

  const { date, cards } = today;
  const yesterday = addDays(date, -1);

  function sendCommand(overrides: Partial<CardCommand>): void {
    const now = clock.getTimestamp();
    const command: CardCommand = {
      id: idGenerator.createId(),
      habitId: cards[0]?.habitId ?? 'unknown-habit',
      date,
      action: 'done',
      createdAt: now,
      utcOffsetMinutes: -new Date(now).getTimezoneOffset(),
      ...overrides,
    };
    setLastCommand(command);
    companions.sendCommand(command);
  }

  return (
    <PanelSection title="Widgets and watch">
      <AppText>
        Snapshots sent: {publishCount}. Queued commands: {queuedCommands.length}.
        {snapshot.lockNotice && ` Locked: ${snapshot.lockNotice.title}.`}
      </AppText>
      <AppText color="textSecondary">{snapshot.days.map(formatDay).join('\n')}</AppText>
      <PanelActions
        label="Watch command for the top card"
        actions={{
          'Send done': () => sendCommand({ action: 'done' }),
          'Send skip': () => sendCommand({ action: 'skip' }),
          'Done yesterday, delivered late': () =>
            sendCommand({ date: yesterday, createdAt: clock.getTimestamp() - MS_PER_DAY }),
          'Done after its midnight': () => sendCommand({ date: yesterday }),
          Malformed: () => companions.sendRawCommand({ id: idGenerator.createId(), json: '{' }),
          ...(lastCommand && { 'Repeat the last': () => companions.sendCommand(lastCommand) }),
        }}
      />
    </PanelSection>
  );
}

function formatDay({ date, doneCount, dueCount, captions, cards }: CompanionDay): string {
  const words = cards.map(({ poster }) => poster.word).join(', ');
  return [date, `${doneCount}/${dueCount}`, captions[0], words].filter(Boolean).join(' · ');
}
