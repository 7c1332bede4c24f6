import { deleteLocalData } from './launch-actions';
import { logFailure, type Runtime } from './runtime';

/**
 * Deletes everything on this device and leaves the cloud as it is. Reminders, widgets, the watch
 * and the entitlement follow the emptied state through their effects.
 */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { files, sync } = runtime.services;
  await deleteLocalData(runtime);
  logFailure(runtime, 'Installation id reset', sync.resetInstallationId());
  logFailure(runtime, 'Temporary file removal', files.removeTemporaryFiles());
}
