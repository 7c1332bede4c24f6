import type { Sync } from '@/services/sync';

/** The part of `Sync` that differs between the two clouds. */
export type CloudStore = Omit<Sync, 'getInstallationId' | 'resetInstallationId'>;
