import type { Catalog } from '../catalog';
import type { EditTime } from '../edit-time';
import { mergeCatalogs } from '../merge';
import { groupSchedules } from '../schedule';
import type { RecordSet } from './backup-format';
import { prepareBackupRecords } from './backup-records';
import { matchHabits } from './habit-matching';
import { buildHistoryCatalog, type WeekdayChoices } from './history-catalog';
import { buildHistoryMonths } from './history-months';
import type { ImportContent } from './import-content';
import type { ProgressTask } from './progress-task';

/** Returns the records that importing `content` merges into a device whose catalog is `local`. */
export function* buildImportRecords(
  content: ImportContent,
  local: Catalog,
  weekdayChoices: WeekdayChoices,
  time: EditTime,
): ProgressTask<RecordSet> {
  if (content.source === 'backup') return prepareBackupRecords(content, local);

  const matches = matchHabits(content, local.habits);
  const catalog = buildHistoryCatalog(matches, local, weekdayChoices, time);
  // Without tombstones, because the import restores a habit that was deleted since.
  const schedules = groupSchedules(mergeCatalogs({ ...local, tombstones: [] }, catalog));
  return { catalog, months: yield* buildHistoryMonths(matches, schedules, time.today) };
}
