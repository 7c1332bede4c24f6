import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { ProblemScreen } from './problem-screen';

export function NotFoundScreen(): ReactNode {
  const closeScreen = useCloseScreen();

  return (
    <ProblemScreen
      sceneId="dunes"
      word="Lost?"
      title="There’s nothing here"
      message="That link doesn’t lead anywhere in Sundeck."
    >
      <Button label="Back to Sundeck" onPress={closeScreen} />
    </ProblemScreen>
  );
}
