import type { Timestamp } from '@/domain/dates';
import { CLOSED_POSTURE, NO_FOLD_POSTURE, type Posture } from '@/domain/posture';
import type { Clock } from '@/services/clock';
import type { Hinge, HingeListener } from '@/services/hinge';

/** `closed` suits a window of 466 × 678, `open` 951 × 669 and `openHorizontal` 669 × 951. */
export const POSTURE_PRESETS = {
  noFold: NO_FOLD_POSTURE,
  closed: CLOSED_POSTURE,
  open: { kind: 'open', fold: { orientation: 'vertical', x: 455.5, y: 0, width: 40, height: 669 } },
  openHorizontal: {
    kind: 'open',
    fold: { orientation: 'horizontal', x: 0, y: 455.5, width: 669, height: 40 },
  },
} satisfies Record<string, Posture>;

export type PosturePreset = keyof typeof POSTURE_PRESETS;

export interface FakeHinge extends Hinge {
  getPreset(): PosturePreset;
  /** A change from an open preset to `closed` also emits a close event at the clock's time. */
  setPosture(preset: PosturePreset): void;
  /** Emits a close event that was recorded at `closedAt`, as on resume after a lock. */
  emitClose(closedAt: Timestamp): void;
}

export function createFakeHinge(clock: Clock): FakeHinge {
  const listeners = new Set<HingeListener>();
  let currentPreset: PosturePreset = 'noFold';

  function emitClose(closedAt: Timestamp): void {
    listeners.forEach((listener) => listener.onClose(closedAt));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener.onPostureChange(POSTURE_PRESETS[currentPreset]);
      return () => listeners.delete(listener);
    },
    getPreset: () => currentPreset,
    setPosture(preset) {
      const wasOpen = POSTURE_PRESETS[currentPreset].kind === 'open';
      currentPreset = preset;
      listeners.forEach((listener) => listener.onPostureChange(POSTURE_PRESETS[preset]));
      if (wasOpen && preset === 'closed') emitClose(clock.getTimestamp());
    },
    emitClose,
  };
}
