import { findRecord, type Catalog } from '../catalog';
import type { LocalDate } from '../dates';
import { sortHabits } from '../habits';
import type { Habit, PausePeriod } from '../records';
import { EMPTY_SCHEDULE, groupSchedules } from '../schedule';
import { getTextLength, MAX_LENGTHS } from '../text-fields';
import type { WeekdayMask } from '../weekdays';
import type { Backup } from './backup-format';
import { matchHabits, type HabitMatch } from './habit-matching';
import { buildPoster } from './history-catalog';
import type { ImportContent, ImportSource } from './import-content';
import { countCompletions } from './import-merge';
import { getDateRange, listCompletionDates, type Omission } from './imported-history';

export interface HabitPreview extends Pick<Habit, 'id' | 'title' | 'sceneId'> {
  /** An `existing` habit is already on the device, and only gains history. */
  status: 'new' | 'paused' | 'archived' | 'existing';
  completionCount: number;
  /** Null when the file has no history for the habit. */
  firstDate: LocalDate | null;
  /** Null when there is nothing to choose: the habit has a schedule already, or is archived. */
  proposedWeekdays: WeekdayMask | null;
}

/** What an import will do. */
export interface ImportPreview {
  source: ImportSource;
  habits: HabitPreview[];
  omissions: Omission[];
}

export function buildImportPreview(content: ImportContent, local: Catalog): ImportPreview {
  const { source } = content;
  if (source === 'backup')
    return { source, habits: previewBackupHabits(content, local), omissions: [] };

  const omissions = [...content.omissions];
  if (content.habits.some(({ name }) => getTextLength(name) > MAX_LENGTHS.title)) {
    omissions.push('longTitles');
  }
  return { source, habits: matchHabits(content, local.habits).map(previewMatch), omissions };
}

function previewBackupHabits({ catalog, months }: Backup, local: Catalog): HabitPreview[] {
  const schedules = groupSchedules(catalog);
  const histories = [...months.values()];
  return sortHabits(catalog.habits).map(({ id, title, sceneId }) => {
    const { entries, pauses } = schedules.get(id) ?? EMPTY_SCHEDULE;
    const openCauses = pauses.filter(({ toDate }) => toDate === null).map(({ cause }) => cause);
    return {
      id,
      title,
      sceneId,
      status: getStatus(findRecord(local.habits, id), openCauses),
      completionCount: histories.reduce((sum, history) => sum + countCompletions(history, [id]), 0),
      firstDate: entries[0]?.fromDate ?? null,
      proposedWeekdays: null,
    };
  });
}

function previewMatch({ habitId, imported, localHabit }: HabitMatch): HabitPreview {
  const { title, sceneId } = localHabit ?? buildPoster(imported);
  const status = getStatus(localHabit, imported.pauseCause ? [imported.pauseCause] : []);
  return {
    id: habitId,
    title,
    sceneId,
    status,
    completionCount: listCompletionDates(imported.days).length,
    firstDate: getDateRange(imported.days)?.first ?? null,
    proposedWeekdays: status === 'new' ? imported.proposedWeekdays : null,
  };
}

function getStatus(
  localHabit: Habit | undefined,
  openPauseCauses: PausePeriod['cause'][],
): HabitPreview['status'] {
  if (localHabit) return 'existing';
  if (openPauseCauses.includes('archive')) return 'archived';
  return openPauseCauses.includes('pause') ? 'paused' : 'new';
}
