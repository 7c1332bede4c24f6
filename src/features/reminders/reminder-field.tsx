import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SwitchIndicator } from '@/components/ui/switch-indicator';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import type { LocalTime } from '@/domain/time-zones';
import { formatTime } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { useTheme } from '@/hooks/use-theme';
import { requestNotificationPermission } from '@/stores/reminder-actions';
import { logFailure } from '@/stores/runtime';
import { useRuntime } from '@/stores/runtime-context';

import { PermissionNotice } from './permission-notice';

const DEFAULT_TIME = '09:00';

interface ReminderFieldProps {
  value: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
}

/** A habit's optional reminder time. Switching it on requests the notification permission. */
export function ReminderField({ value, onChange }: ReminderFieldProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const [previousTime, setPreviousTime] = useState(DEFAULT_TIME);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);
  const { TimePicker } = runtime.services;

  function enableReminder(): void {
    Keyboard.dismiss();
    onChange(previousTime);
    setIsPickerOpen(true);
    setIsRequestingPermission(true);
    logFailure(
      runtime,
      'Notification permission request',
      requestNotificationPermission(runtime).finally(() => setIsRequestingPermission(false)),
    );
  }

  function disableReminder(time: LocalTime): void {
    setPreviousTime(time);
    onChange(null);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  // The picker and the notice wait for the answer to the system prompt.
  const isActive = value !== null && !isRequestingPermission;

  return (
    <View style={styles.container}>
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <View style={styles.row}>
          <Icon name="bell" />
          <AppText aria-hidden variant="labelLarge" style={styles.label}>
            Reminder
          </AppText>
          <View style={styles.controls}>
            {value !== null && (
              <TimeButton time={value} isExpanded={isPickerOpen} onPress={togglePicker} />
            )}
            <Touchable
              role="switch"
              aria-label="Reminder"
              aria-checked={value !== null}
              onPress={() => (value === null ? enableReminder() : disableReminder(value))}
              style={styles.target}
            >
              <SwitchIndicator isOn={value !== null} />
            </Touchable>
          </View>
        </View>
        {isActive && isPickerOpen && (
          <View style={styles.picker}>
            <TimePicker value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
          </View>
        )}
      </View>
      {isActive && <PermissionNotice />}
    </View>
  );
}

interface TimeButtonProps {
  time: LocalTime;
  isExpanded: boolean;
  onPress: () => void;
}

function TimeButton({ time, isExpanded, onPress }: TimeButtonProps): ReactNode {
  const { colors } = useTheme();
  const { uses24HourClock } = useCalendarPreferences();
  const timeText = formatTime(time, uses24HourClock);
  const backgroundColor = isExpanded ? colors.accentContainer : colors.surfaceMuted;

  return (
    <Touchable
      aria-label={`Reminder time, ${timeText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.time, { backgroundColor }]}>
        <AppText variant="label">{timeText}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  field: { borderWidth: 1, borderRadius: RADII.control, overflow: 'hidden' },
  row: {
    minHeight: HEIGHTS.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
  },
  label: { marginStart: SPACING.sm },
  controls: { flexDirection: 'row', gap: SPACING.sm, marginStart: 'auto' },
  target: { minHeight: HEIGHTS.target, justifyContent: 'center' },
  time: { padding: SPACING.sm, borderRadius: RADII.thumbnail },
  picker: { alignItems: 'center' },
});
