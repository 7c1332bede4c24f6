import type { ComponentType } from 'react';

import type { LocalTime } from '@/domain/time-zones';

export interface TimePickerProps {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
  /** Called by a picker that is a dialog, when it closes. The caller then unmounts it. */
  onClose: () => void;
}

/** A component, because iOS has no picker dialog. The picker is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
