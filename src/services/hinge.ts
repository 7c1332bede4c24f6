import type { Timestamp } from '@/domain/dates';
import type { Posture } from '@/domain/posture';

import type { Unsubscribe } from './lifecycle';

export interface HingeListener {
  /** Called with the current posture on subscription, and then with each change. */
  onPostureChange(posture: Posture): void;
  /**
   * Called once for each open-to-closed transition. When closing locked the phone, the call comes
   * on resume, and `closedAt` can be on an earlier date.
   */
  onClose(closedAt: Timestamp): void;
}

/** The hinge of a folding phone. */
export interface Hinge {
  subscribe(listener: HingeListener): Unsubscribe;
}
