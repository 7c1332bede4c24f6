import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon-paths';
import { ProgressBar } from '@/components/ui/progress-bar';

interface ProgressButtonProps {
  label: string;
  busyLabel: string;
  icon?: IconName;
  /** The completed fraction of the work that the button started, or null while it is idle. */
  progress: number | null;
  onPress: () => void;
}

/** A footer's primary button, which shows the progress of its work above itself. */
export function ProgressButton({
  label,
  busyLabel,
  icon,
  progress,
  onPress,
}: ProgressButtonProps): ReactNode {
  const isBusy = progress !== null;

  return (
    <>
      {isBusy && <ProgressBar label={busyLabel} fraction={progress} />}
      <Button label={isBusy ? busyLabel : label} icon={icon} isBusy={isBusy} onPress={onPress} />
    </>
  );
}
