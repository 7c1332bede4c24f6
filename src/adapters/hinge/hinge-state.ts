import type { Timestamp } from '@/domain/dates';
import { CLOSED_POSTURE, NO_FOLD_POSTURE, type Fold, type Posture } from '@/domain/posture';
import type { FoldFrame, HingeEvent, WindowLayout } from '@/modules/hinge';

// Between the two angles the state is kept, so that sensor noise causes no transition.
const MAX_CLOSED_DEGREES = 10;
const MIN_OPEN_DEGREES = 30;

/** Closing can lock the phone, and so background the app, before the hinge reports it. */
const BACKGROUND_CLOSE_TIMEOUT_MS = 3000;

/** In split screen, a fold can lie so near the window's edge that it leaves no usable page. */
const MIN_PAGE_SIZE = 200;

export interface HingeState {
  isClosed: boolean;
  isForeground: boolean;
  fold: Fold | null;
  /** The latest time at which a closed hinge counts as a transition that happened in the app. */
  closeDeadline: Timestamp;
  lastClosedAt: Timestamp | null;
}

export const INITIAL_HINGE_STATE: HingeState = {
  isClosed: false,
  isForeground: true,
  fold: null,
  closeDeadline: -Infinity,
  lastClosedAt: null,
};

export function reduceHingeEvent(state: HingeState, event: HingeEvent): HingeState {
  switch (event.type) {
    case 'status':
      if (event.status === 'unknown') return state;
      return event.status === 'closed' ? markClosed(state, event.timestamp) : markOpen(state);
    case 'angle':
      if (event.degrees <= MAX_CLOSED_DEGREES) return markClosed(state, event.timestamp);
      return event.degrees >= MIN_OPEN_DEGREES ? markOpen(state) : state;
    case 'layout':
      return { ...state, fold: findFold(event) };
    case 'foreground':
      return { ...state, isForeground: true };
    case 'background': {
      const timeoutAt = event.timestamp + BACKGROUND_CLOSE_TIMEOUT_MS;
      const closeDeadline = Math.min(state.closeDeadline, timeoutAt);
      return { ...state, isForeground: false, closeDeadline };
    }
  }
}

export function getPosture({ isClosed, fold }: HingeState): Posture {
  if (isClosed) return CLOSED_POSTURE;
  return fold ? { kind: 'open', fold } : NO_FOLD_POSTURE;
}

function markOpen(state: HingeState): HingeState {
  const closeDeadline = state.isForeground ? Infinity : state.closeDeadline;
  return { ...state, isClosed: false, closeDeadline };
}

function markClosed(state: HingeState, timestamp: Timestamp): HingeState {
  const lastClosedAt = timestamp <= state.closeDeadline ? timestamp : state.lastClosedAt;
  return { ...state, isClosed: true, closeDeadline: -Infinity, lastClosedAt };
}

/** A flip phone that lies flat is an ordinary phone, so its horizontal fold is ignored. */
function findFold(layout: WindowLayout): Fold | null {
  const folds = layout.foldFrames
    .filter((frame) => frame.isSeparating || isVertical(frame))
    .map(toFold);
  return folds.find((fold) => getSmallerPageSize(fold, layout) >= MIN_PAGE_SIZE) ?? null;
}

function isVertical(frame: FoldFrame): boolean {
  return frame.height > frame.width;
}

function toFold(frame: FoldFrame): Fold {
  const { x, y, width, height } = frame;
  return { orientation: isVertical(frame) ? 'vertical' : 'horizontal', x, y, width, height };
}

function getSmallerPageSize(fold: Fold, { windowWidth, windowHeight }: WindowLayout): number {
  return fold.orientation === 'vertical'
    ? Math.min(fold.x, windowWidth - fold.x - fold.width)
    : Math.min(fold.y, windowHeight - fold.y - fold.height);
}
