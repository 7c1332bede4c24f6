import { useReducer, type ReactNode } from 'react';

import { PanelActions, PanelOptions, PanelSection } from './panel-controls';
import type { FakeActivity, FakeHealth } from '../../test/fakes/fake-health';
import type { FakeServices } from '../fakes/fake-services';

const BOOLEAN_OPTIONS = [false, true];

export function HealthSection({ services }: { services: FakeServices }): ReactNode {
  // The fake is mutable, so memoized reads of its fields would be stale.
  'use no memo';
  const { health, lifecycle } = services;
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function updateFake(changes: Partial<FakeHealth>): void {
    Object.assign(health, changes);
    lifecycle.emitForeground();
    forceRender();
  }

  function setActivity(activity: FakeActivity): void {
    health.setActivity(activity);
    lifecycle.emitForeground();
  }

  return (
    <PanelSection title="Health">
      <PanelActions
        label="Today’s activity"
        actions={{
          'No data': () => setActivity({}),
          'Rings open': () => setActivity({ steps: 6240, move: 360, exercise: 12, stand: 7 }),
          'Rings met': () => setActivity({ steps: 11_480, move: 540, exercise: 42, stand: 12 }),
        }}
      />
      <PanelOptions
        label="Provider"
        options={['appleHealth', 'healthConnect']}
        value={health.provider}
        onChange={(provider) => updateFake({ provider })}
      />
      <PanelOptions
        label="Availability"
        options={['available', 'updateRequired', 'unavailable']}
        value={health.availability}
        onChange={(availability) => updateFake({ availability })}
      />
      <PanelOptions
        label="Health permission"
        options={['granted', 'denied']}
        value={health.permission}
        onChange={(permission) => updateFake({ permission })}
      />
      <PanelOptions
        label="Has a watch"
        options={BOOLEAN_OPTIONS}
        value={health.unsupportedRings.length === 0}
        onChange={(hasWatch) =>
          updateFake({ unsupportedRings: hasWatch ? [] : ['ring_exercise', 'ring_stand'] })
        }
      />
      <PanelOptions
        label="Reads fail"
        options={BOOLEAN_OPTIONS}
        value={health.isReadFailing}
        onChange={(isReadFailing) => updateFake({ isReadFailing })}
      />
    </PanelSection>
  );
}
