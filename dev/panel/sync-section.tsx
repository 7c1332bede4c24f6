import { useState, type ReactNode } from 'react';

import { CATALOG_PARTITION, getDocumentName } from '@/domain/sync/documents';

import { PanelActions, PanelOptions, PanelSection } from './panel-controls';
import type { DevServices } from '../dev-services';
import { createFakeCloudAccount, writeFakeDocument, type FakeSync } from '../fakes/fake-sync';
import { writeCloudSeed } from '../scenarios/cloud-seed';
import type { SeedData } from '../scenarios/seed-data';

const SECOND_DEVICE_SEED: SeedData = {
  habits: [
    {
      id: 'stretch',
      title: 'Evening stretch',
      word: 'Stretch',
      sceneId: 'blossom',
      history: 'x'.repeat(240),
    },
  ],
};

type CloudSettings = Pick<
  FakeSync,
  'cloudName' | 'availability' | 'failure' | 'latencyMs' | 'account'
>;

export function SyncSection({
  services: { clock, lifecycle, sync },
}: {
  services: DevServices;
}): ReactNode {
  const [settings, setSettings] = useState<CloudSettings>({ ...sync });

  function updateCloud(changes: Partial<CloudSettings>): void {
    setSettings({ ...Object.assign(sync, changes) });
    lifecycle.emitForeground();
  }

  function addUnreadableDocument(name: string): void {
    writeFakeDocument(sync.account, name, '{');
    lifecycle.emitForeground();
  }

  return (
    <PanelSection title="Cloud">
      <PanelOptions
        label="Provider"
        options={['iCloud', 'Google Drive'] as const}
        value={settings.cloudName}
        onChange={(cloudName) => updateCloud({ cloudName })}
      />
      <PanelOptions
        label="Availability"
        options={['available', 'signedOut', 'unsupported'] as const}
        value={settings.availability}
        onChange={(availability) => updateCloud({ availability })}
      />
      <PanelOptions
        label="Failure"
        options={[null, 'unreachable', 'storageFull', 'unauthorized', 'failed'] as const}
        value={settings.failure}
        onChange={(failure) => updateCloud({ failure })}
      />
      <PanelOptions
        label="Latency in ms"
        options={[0, 500]}
        value={settings.latencyMs}
        onChange={(latencyMs) => updateCloud({ latencyMs })}
      />
      <PanelActions
        label="Content, kept until the page reloads"
        actions={{
          'Upload from a second device': () =>
            writeCloudSeed(sync.account, clock, SECOND_DEVICE_SEED).then(lifecycle.emitForeground),
          'Switch account': () =>
            updateCloud({ account: createFakeCloudAccount(`account-${clock.getTimestamp()}`) }),
          'Add a malformed document': () =>
            addUnreadableDocument(getDocumentName('damaged', CATALOG_PARTITION)),
          'Add a newer document': () => addUnreadableDocument('v99.newer.catalog.json'),
        }}
      />
    </PanelSection>
  );
}
