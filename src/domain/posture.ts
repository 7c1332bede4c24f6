/** The area of the window that the fold covers, in points from its physical top-left corner. */
export interface Fold {
  /** A vertical fold separates a left page from a right page. */
  orientation: 'vertical' | 'horizontal';
  x: number;
  y: number;
  /** 0 for a vertical fold in a display without a gap. */
  width: number;
  /** 0 for a horizontal fold in a display without a gap. */
  height: number;
}

/** `noFold` is a device without a hinge, or an open one whose fold is outside the app's window. */
export type Posture = { kind: 'noFold' } | { kind: 'closed' } | { kind: 'open'; fold: Fold };

export const NO_FOLD_POSTURE: Posture = { kind: 'noFold' };
export const CLOSED_POSTURE: Posture = { kind: 'closed' };
