import { Platform } from 'react-native';

import {
  requireCloudKitModule,
  requireDriveAuthorizationModule,
  requireInstallationIdModule,
} from '@/modules/cloud-sync';
import type { Sync } from '@/services/sync';

import { createCloudKitStore } from './cloud-kit-store';
import type { DriveOptions } from './drive-client';
import { createDriveStore } from './drive-store';

const RETRY_DELAYS_MS = [1000, 4000];

const DRIVE_OPTIONS: DriveOptions = {
  baseUrl: 'https://www.googleapis.com',
  timeoutMs: 30_000,
  retryDelaysMs: RETRY_DELAYS_MS,
};

/** Uses iCloud on iOS and Google Drive on Android. */
export function createSync(): Sync {
  const installationId = requireInstallationIdModule();
  const cloudStore =
    Platform.OS === 'ios'
      ? createCloudKitStore(requireCloudKitModule(), RETRY_DELAYS_MS)
      : createDriveStore(requireDriveAuthorizationModule(), DRIVE_OPTIONS);
  return {
    ...cloudStore,
    getInstallationId: () => installationId.getId(),
    resetInstallationId: () => installationId.resetId(),
  };
}
