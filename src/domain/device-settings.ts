import * as v from 'valibot';

/** Values that belong to this installation. They are neither synced nor exported. */
export const deviceSettingsSchema = v.object({
  hasSeenSkipHint: v.boolean(),
  /** True from the deletion of a habit until its cards are removed from every month. */
  isCardPurgePending: v.boolean(),
  /** The latest watch commands that were applied, oldest first. */
  appliedCommandIds: v.array(v.string()),
});

export type DeviceSettings = v.InferOutput<typeof deviceSettingsSchema>;

export const INITIAL_DEVICE_SETTINGS: DeviceSettings = {
  hasSeenSkipHint: false,
  isCardPurgePending: false,
  appliedCommandIds: [],
};
