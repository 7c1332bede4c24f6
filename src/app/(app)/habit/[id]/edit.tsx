import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditHabitScreen } from '@/features/habits/editor/edit-habit-screen';
import { MotivationFields } from '@/features/people/motivation-fields';
import { ReminderField } from '@/features/reminders/reminder-field';

export default function EditHabitRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditHabitScreen
      key={id}
      habitId={id}
      ReminderField={ReminderField}
      MotivationFields={MotivationFields}
    />
  );
}
