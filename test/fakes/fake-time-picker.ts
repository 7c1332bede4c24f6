import { createElement } from 'react';

import type { TimePickerProps } from '@/services/time-picker';

/** Pick a time with `fireEvent(screen.getByLabelText('Time'), 'change', '07:30')`. */
export function FakeTimePicker(props: TimePickerProps) {
  return createElement('TimePicker', { 'aria-label': 'Time', ...props });
}
