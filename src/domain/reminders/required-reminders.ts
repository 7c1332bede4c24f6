import { compareText } from '../compare-text';
import { addDays, type LocalDate } from '../dates';
import { getRecentOutcome, type HabitSummary } from '../habit-summary';
import type { CardKey } from '../month-history';
import { isScheduled } from '../schedule';
import type { LocalTime } from '../time-zones';
import { getReminderId, parseReminderId } from './reminder-ids';

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const HORIZON_DAY_COUNT = 120;

export interface Reminder extends CardKey {
  id: string;
  time: LocalTime;
  title: string;
  /** False for a ring card, which only health data completes. */
  hasDoneAction: boolean;
}

/** Returns the nearest reminders after `currentTime`, soonest first: one for each due card. */
export function listRequiredReminders(
  summaries: HabitSummary[],
  today: LocalDate,
  currentTime: LocalTime,
): Reminder[] {
  const sources = listReminderSources(summaries);
  const reminders: Reminder[] = [];
  if (sources.length === 0) return reminders;

  for (let dayOffset = 0; dayOffset < HORIZON_DAY_COUNT; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    for (const { summary, time } of sources) {
      const isRequired =
        date === today
          ? summary.outcome === 'open' && time > currentTime
          : isScheduled(summary.schedule, date);
      if (isRequired) reminders.push(createReminder(summary, date, time));
      if (reminders.length === MAX_REMINDER_COUNT) return reminders;
    }
  }
  return reminders;
}

/**
 * Returns whether a reminder whose time has passed is still of use: its card is open today, or
 * is yesterday's and can still be marked done.
 */
export function isReminderActionable(
  reminderId: string,
  summaries: HabitSummary[],
  today: LocalDate,
): boolean {
  const cardKey = parseReminderId(reminderId);
  const summary = summaries.find(({ habit }) => habit.id === cardKey?.habitId);
  if (!cardKey || !summary?.habit.reminderTime) return false;
  if (cardKey.date === today) return summary.outcome === 'open';

  const outcome = getRecentOutcome(summary, cardKey.date, today);
  return cardKey.date === addDays(today, -1) && (outcome === 'missed' || outcome === 'skipped');
}

/** Returns the habits with a reminder that are active or have a `resumeDate`, earliest first. */
function listReminderSources(
  summaries: HabitSummary[],
): { summary: HabitSummary; time: LocalTime }[] {
  return summaries
    .flatMap((summary) => {
      const time = summary.habit.reminderTime;
      const canBeDue = summary.status === 'active' || summary.resumeDate !== null;
      return time && canBeDue ? { summary, time } : [];
    })
    .sort((left, right) => compareText(left.time, right.time));
}

function createReminder({ habit }: HabitSummary, date: LocalDate, time: LocalTime): Reminder {
  const habitId = habit.id;
  const id = getReminderId({ habitId, date });
  return { id, habitId, date, time, title: habit.title, hasDoneAction: habit.kind === 'manual' };
}
