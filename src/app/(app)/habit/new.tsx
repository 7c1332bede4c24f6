import type { ReactNode } from 'react';

import { NewHabitScreen } from '@/features/habits/editor/new-habit-screen';
import { MotivationFields } from '@/features/people/motivation-fields';
import { ReminderField } from '@/features/reminders/reminder-field';

export default function NewHabitRoute(): ReactNode {
  return <NewHabitScreen ReminderField={ReminderField} MotivationFields={MotivationFields} />;
}
