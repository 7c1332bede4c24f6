import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

import { PanelOptions, PanelSection } from './panel-controls';
import type { PosturePreset } from '../fakes/fake-hinge';
import type { FakeServices } from '../fakes/fake-services';

export function HingeSection({ services }: { services: FakeServices }): ReactNode {
  const [preset, setPreset] = useState(services.hinge.getPreset);

  function changePreset(nextPreset: PosturePreset): void {
    services.hinge.setPosture(nextPreset);
    setPreset(nextPreset);
  }

  return (
    <PanelSection title="Fold">
      <PanelOptions
        label="Posture"
        options={['noFold', 'closed', 'open', 'openHorizontal']}
        value={preset}
        onChange={changePreset}
      />
      <AppText variant="caption" color="textSecondary">
        Resize the window to match: closed 466 × 678, open 951 × 669, openHorizontal 669 × 951.
      </AppText>
    </PanelSection>
  );
}
