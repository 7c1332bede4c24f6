import { getTodayLayout } from '@/features/deck/layouts/today-layout';

import { POSTURE_PRESETS } from '../../dev/fakes/fake-hinge';

test.each([
  ['a small phone', 'column', 320, 568, 'noFold'],
  ['an upright tablet', 'column', 1024, 1366, 'noFold'],
  ['a window of the cover’s size without a closed hinge', 'column', 466, 678, 'noFold'],
  ['a phone on its side', 'landscape', 844, 390, 'noFold'],
  ['half of a split phone screen', 'cover', 412, 420, 'noFold'],
  ['a tablet on its side', 'twoPage', 1133, 744, 'noFold'],
  ['a closed folding phone', 'cover', 466, 678, 'closed'],
  ['an open folding phone', 'twoPage', 951, 669, 'open'],
  ['a horizontal fold', 'tabletop', 669, 951, 'openHorizontal'],
] as const)('%s has the %s layout', (_title, expectedKind, width, height, preset) => {
  expect(getTodayLayout({ width, height }, POSTURE_PRESETS[preset]).kind).toBe(expectedKind);
});
