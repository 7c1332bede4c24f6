import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';

/** In a shorter window, a large title pushes the last controls of a step out of view. */
const MIN_HEIGHT_FOR_LARGE_TITLE = 640;

export function StepTitle({ text }: { text: string }): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <AppText role="heading" variant={height < MIN_HEIGHT_FOR_LARGE_TITLE ? 'titleSmall' : 'title'}>
      {text}
    </AppText>
  );
}
