import { createHinge } from '@/adapters/hinge/hinge';
import type { Posture } from '@/domain/posture';

const mockAddListener = jest.fn();

jest.mock('@/modules/hinge', () => ({
  requireHingeModule: () => ({ addListener: mockAddListener }),
}));

const FOLD_FRAME = { x: 455.5, y: 0, width: 40, height: 669 };
const INNER_LAYOUT = {
  type: 'layout',
  windowWidth: 951,
  windowHeight: 669,
  foldFrames: [FOLD_FRAME],
};
const NARROW_LAYOUT = { type: 'layout', windowWidth: 466, windowHeight: 678, foldFrames: [] };
const OPEN = { type: 'status', status: 'fullyOpen' };
const CLOSED = { type: 'status', status: 'closed' };
const FOREGROUND = { type: 'foreground' };
const BACKGROUND = { type: 'background' };

function buildFlipPhoneLayout({ isSeparating }: { isSeparating: boolean }) {
  const foldFrame = { x: 0, y: 440, width: 360, height: 0, isSeparating };
  return { type: 'layout', windowWidth: 360, windowHeight: 880, foldFrames: [foldFrame] };
}

function buildAngleEvents(...angles: number[]) {
  return angles.map((degrees) => ({ type: 'angle', degrees }));
}

/** Returns what a listener receives for the native `events`, whose default timestamp is 0. */
function replayEvents(events: object[]) {
  const postures: Posture[] = [];
  const closeTimestamps: number[] = [];
  createHinge().subscribe({
    onPostureChange: (posture) => postures.push(posture),
    onClose: (closedAt) => closeTimestamps.push(closedAt),
  });

  const [, emitEvent] = mockAddListener.mock.lastCall;
  for (const event of events) emitEvent({ timestamp: 0, ...event });
  return { postures, posture: postures.at(-1), closeTimestamps };
}

describe('posture', () => {
  test('is open with a vertical fold on the inner display', () => {
    expect(replayEvents([OPEN, INNER_LAYOUT]).posture).toEqual({
      kind: 'open',
      fold: { orientation: 'vertical', ...FOLD_FRAME },
    });
  });

  test('is open with a horizontal fold on a half-open flip phone', () => {
    const layout = buildFlipPhoneLayout({ isSeparating: true });

    expect(replayEvents([layout]).posture).toMatchObject({ fold: { orientation: 'horizontal' } });
  });

  test('has no fold on a flip phone that lies flat', () => {
    const layout = buildFlipPhoneLayout({ isSeparating: false });

    expect(replayEvents([layout]).posture).toEqual({ kind: 'noFold' });
  });

  test('is closed before the layout of the cover arrives', () => {
    expect(replayEvents([OPEN, INNER_LAYOUT, CLOSED]).posture).toEqual({ kind: 'closed' });
  });

  test('has no fold in a split-screen window of the size of the cover', () => {
    expect(replayEvents([OPEN, INNER_LAYOUT, NARROW_LAYOUT]).posture).toEqual({ kind: 'noFold' });
  });

  test('has no fold when the fold is at the edge of the window', () => {
    const layout = { ...INNER_LAYOUT, windowWidth: 475 };

    expect(replayEvents([OPEN, layout]).posture).toEqual({ kind: 'noFold' });
  });

  test('is reported only when it changes', () => {
    const { postures } = replayEvents([INNER_LAYOUT, ...buildAngleEvents(180, 150), INNER_LAYOUT]);

    expect(postures.map((posture) => posture.kind)).toEqual(['noFold', 'open']);
  });
});

describe('close event', () => {
  test('has the native time of the transition', () => {
    expect(replayEvents([OPEN, { ...CLOSED, timestamp: 700 }]).closeTimestamps).toEqual([700]);
  });

  test('is emitted for a sensor that reports only 180 and 0 degrees', () => {
    expect(replayEvents(buildAngleEvents(180, 0)).closeTimestamps).toHaveLength(1);
  });

  test('is emitted once when the angle fluctuates near closed', () => {
    const events = buildAngleEvents(90, 8, 14, 6, 0).map((event, timestamp) => ({
      ...event,
      timestamp,
    }));

    expect(replayEvents(events).closeTimestamps).toEqual([1]);
  });

  test('is emitted when closing locks the phone before the hinge reports it', () => {
    const events = [OPEN, { ...BACKGROUND, timestamp: 60_000 }, { ...CLOSED, timestamp: 60_400 }];

    expect(replayEvents(events).closeTimestamps).toEqual([60_400]);
  });

  test('is emitted after a return to the foreground in the open posture', () => {
    const events = [OPEN, BACKGROUND, FOREGROUND, OPEN, { ...CLOSED, timestamp: 60_000 }];

    expect(replayEvents(events).closeTimestamps).toEqual([60_000]);
  });

  test.each([
    ['launching on the cover', [FOREGROUND, CLOSED, NARROW_LAYOUT]],
    ['launching with an unknown status', [{ type: 'status', status: 'unknown' }, CLOSED]],
    ['locking the open phone', [OPEN, BACKGROUND, FOREGROUND, OPEN]],
    ['entering split screen', [OPEN, INNER_LAYOUT, NARROW_LAYOUT]],
    [
      'closing in another app',
      [OPEN, BACKGROUND, OPEN, FOREGROUND, { ...CLOSED, timestamp: 60_000 }],
    ],
  ])('is not emitted for %s', (_scenario, events) => {
    expect(replayEvents(events).closeTimestamps).toEqual([]);
  });
});
