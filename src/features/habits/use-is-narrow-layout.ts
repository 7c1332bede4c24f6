import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WIDTH } from '@/constants/theme';
import { usePageFrame } from '@/hooks/use-page-frame';

/** True on a small phone or fold page, and when enlarged text leaves as little room. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { marginStart, marginEnd } = usePageFrame();
  const pageWidth = width - Number(marginStart ?? 0) - Number(marginEnd ?? 0);
  return pageWidth / fontScale < MIN_REGULAR_WIDTH;
}
