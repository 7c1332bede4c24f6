import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PosterFan } from '@/features/poster/poster-fan';

const WINDOW_HEIGHT_FRACTION = 0.28;

/** The picture of an empty state, sized to the window. */
export function PosterIllustration(
  props: Omit<ComponentProps<typeof PosterFan>, 'height'>,
): ReactNode {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  return <PosterFan {...props} height={height} />;
}
