import { useState, type ReactNode } from 'react';

import { addDays, MS_PER_DAY, type Timestamp } from '@/domain/dates';
import { createZoneConverter } from '@/domain/time-zones';
import { formatFullDate } from '@/formatting/date-text';
import { readClock } from '@/stores/runtime';

import { PanelActions, PanelSection } from './panel-controls';
import type { DevServices } from '../dev-services';
import { SCENARIOS } from '../scenarios/scenarios';

export interface AppSectionProps {
  services: DevServices;
  onRelaunch: (scenario?: string) => void;
}

export function AppSection({
  services: { clock, lifecycle },
  onRelaunch,
}: AppSectionProps): ReactNode {
  const [{ today, timeZone }, setClockReading] = useState(() => readClock(clock));

  function enterForeground(): void {
    setClockReading(readClock(clock));
    lifecycle.emitForeground();
  }

  function moveClock(timestamp: Timestamp): void {
    clock.setTimestamp(timestamp);
    enterForeground();
  }

  function moveClockByDays(dayCount: number): void {
    moveClock(clock.getTimestamp() + dayCount * MS_PER_DAY);
  }

  return (
    <PanelSection title="App">
      <PanelActions
        label="Replace all data with a scenario"
        actions={Object.fromEntries(
          Object.keys(SCENARIOS).map((name) => [name, () => onRelaunch(name)]),
        )}
      />
      <PanelActions
        label={`Date: ${formatFullDate(today)}`}
        actions={{
          'Previous day': () => moveClockByDays(-1),
          'Next day': () => moveClockByDays(1),
          'In 8 days': () => moveClockByDays(8),
          '10 s to midnight': () =>
            moveClock(
              createZoneConverter(timeZone).getTimestamp(addDays(today, 1), '00:00') - 10_000,
            ),
          'System time': () => {
            clock.resetOffset();
            enterForeground();
          },
        }}
      />
      <PanelActions
        label="Lifecycle"
        actions={{ Foreground: enterForeground, Relaunch: () => onRelaunch() }}
      />
    </PanelSection>
  );
}
