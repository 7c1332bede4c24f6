import * as v from 'valibot';

/** Flags that belong to this installation. They are neither synced nor exported. */
export const deviceSettingsSchema = v.object({
  hasSeenSkipHint: v.boolean(),
  /** True from the deletion of a habit until its cards are removed from every month. */
  isCardPurgePending: v.boolean(),
});

export type DeviceSettings = v.InferOutput<typeof deviceSettingsSchema>;

export const INITIAL_DEVICE_SETTINGS: DeviceSettings = {
  hasSeenSkipHint: false,
  isCardPurgePending: false,
};
