import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTHS } from '@/domain/text-fields';

/** A reason wraps over several lines but holds no line break, so Return closes the keyboard. */
export function ReasonField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactNode {
  return (
    <TextField
      label="Reason"
      lengthLimit={MAX_LENGTHS.reason}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
}
