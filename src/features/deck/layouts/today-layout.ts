import type { Fold, Posture } from '@/domain/posture';

/** A shorter window has no room for the header, a card and the buttons in one column. */
const MIN_COLUMN_HEIGHT = 520;
const MIN_LANDSCAPE_WIDTH = 640;
const MIN_TWO_PAGE_WIDTH = 840;

export type TodayLayout =
  | { kind: 'column' }
  | { kind: 'landscape' }
  | { kind: 'cover'; hasTabBar: boolean }
  /** `fold` is null on a wide tablet. */
  | { kind: 'twoPage'; fold: Fold | null }
  | { kind: 'tabletop'; fold: Fold };

export function getTodayLayout(
  { width, height }: { width: number; height: number },
  posture: Posture,
): TodayLayout {
  if (posture.kind === 'closed') return { kind: 'cover', hasTabBar: false };
  if (posture.kind === 'open') {
    const { fold } = posture;
    return { kind: fold.orientation === 'vertical' ? 'twoPage' : 'tabletop', fold };
  }
  if (height < MIN_COLUMN_HEIGHT) {
    return width >= MIN_LANDSCAPE_WIDTH
      ? { kind: 'landscape' }
      : { kind: 'cover', hasTabBar: true };
  }
  const isWide = width >= MIN_TWO_PAGE_WIDTH && width > height;
  return isWide ? { kind: 'twoPage', fold: null } : { kind: 'column' };
}
