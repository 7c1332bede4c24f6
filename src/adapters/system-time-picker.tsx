import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import type { TimePickerProps } from '@/services/time-picker';

/** An inline wheel on iOS, and the clock dialog on Android. */
export function SystemTimePicker({ value, onChange, onClose }: TimePickerProps): ReactNode {
  const { uses24HourClock } = useCalendarPreferences();
  const isDialog = Platform.OS === 'android';

  // Both sides use UTC, because Hermes keeps its launch time zone after the device's has changed.
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      is24Hour={uses24HourClock}
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${value}:00Z`)}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date.toISOString().slice(11, 16));
      }}
      onDismiss={onClose}
    />
  );
}
