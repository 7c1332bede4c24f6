import type { ImportSource } from '@/domain/backup/import-content';
import type { ImportProblem, RowLocation } from '@/domain/backup/import-error';
import { MAX_IMPORT_HABIT_COUNT, MAX_IMPORT_MEGABYTES } from '@/domain/backup/import-limits';
import type { Omission } from '@/domain/backup/imported-history';
import { MAX_LENGTHS, truncateText } from '@/domain/text-fields';

const MAX_QUOTED_LENGTH = 40;

/** `unreadableFile` is a failure of the picker or the file system, not of the file's content. */
export type ImportFailure = ImportProblem | { code: 'unreadableFile' };

interface FailureMessage {
  title: string;
  message: string;
}

export const SOURCE_NAMES: Record<ImportSource, string> = {
  backup: 'Sundeck backup',
  sundeckCsv: 'Sundeck spreadsheet',
  loop: 'Loop Habit Tracker',
  habitBull: 'HabitBull',
};

export const OMISSION_MESSAGES: Record<Omission, { label: string; description: string }> = {
  habitSettings: {
    label: 'Posters, reminders and people',
    description: 'Only a full backup holds them.',
  },
  reminders: {
    label: 'Reminders',
    description: 'They aren’t in the file. Set them again when you edit a habit.',
  },
  notes: { label: 'Notes and descriptions', description: 'Sundeck keeps titles and days.' },
  amounts: { label: 'Measured amounts', description: 'Each day becomes done or not done.' },
  frequencies: {
    label: 'Goals like “3 times a week”',
    description: 'They become fixed weekdays from here on.',
  },
  longTitles: {
    label: 'The end of long titles',
    description: `A title is cut to ${MAX_LENGTHS.title} characters.`,
  },
  futureCompletions: {
    label: 'Days after today',
    description: 'Some completions in the file are dated in the future.',
  },
  unexportedHabits: {
    label: 'Habits without their history',
    description: 'Export from Loop’s Settings to get all of them.',
  },
};

const FILE_MESSAGES = {
  unreadableFile: {
    title: 'The file didn’t open',
    message: 'If it’s in a cloud drive, download it to this device and choose it again.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `Sundeck opens files of up to ${MAX_IMPORT_MEGABYTES} MB, zipped or unzipped. Check that you chose the right one.`,
  },
  tooManyHabits: {
    title: 'That’s too many habits',
    message: `One file can hold up to ${MAX_IMPORT_HABIT_COUNT}. Check that the habit column holds only habit names.`,
  },
  notUtf8: {
    title: 'This isn’t readable text',
    message:
      'Choose a backup, a CSV file or a ZIP from Loop. Pick “CSV UTF-8” when you save from a spreadsheet app.',
  },
  noData: {
    title: 'This file has no habits',
    message: 'The export may not have finished. Export it again and choose the new file.',
  },
  unknownFormat: {
    title: 'This isn’t a habit file',
    message:
      'Choose an export from Sundeck, Loop Habit Tracker or HabitBull, or a CSV with the columns Habit, Date and State.',
  },
  damagedZip: {
    title: 'This ZIP is damaged',
    message: 'It may be incomplete or have a password. Export it again and choose the new file.',
  },
  notLoopZip: {
    title: 'This isn’t a Loop export',
    message: 'It has no Habits.csv inside. If it’s an Excel or Numbers file, save it as CSV first.',
  },
  damagedJson: {
    title: 'This backup is damaged',
    message: 'It was cut short or changed. Copy it to this device again, or export a new one.',
  },
  newerBackup: {
    title: 'Update Sundeck first',
    message: 'A newer version of Sundeck made this backup. Update the app, then choose it again.',
  },
};

export function describeFailure(failure: ImportFailure): FailureMessage {
  switch (failure.code) {
    case 'invalidBackup':
      return {
        title: FILE_MESSAGES.damagedJson.title,
        message: `Its entry “${failure.path}” is missing or not valid. Export a new backup.`,
      };
    case 'missingColumns':
      return {
        title: 'A column is missing',
        message: `${failure.entryName ?? 'The file'} has no column named ${failure.columns.join(' or ')}. Add it to the header row.`,
      };
    case 'unclosedQuote':
      return describeRow(failure, 'It has a quotation mark that isn’t closed properly.');
    case 'missingTitle':
      return describeRow(failure, 'It has no habit name. Add one, or delete the row.');
    case 'invalidDate':
      return describeRow(
        failure,
        `${quoteCell(failure.value)} isn’t a date.\nWrite it like 31 Jan 2026.`,
      );
    case 'mixedDateOrder':
      return describeRow(
        failure,
        `${quoteCell(failure.value)} has its day and month in a different order from the dates above it.`,
      );
    case 'invalidState':
      return describeRow(
        failure,
        `${quoteCell(failure.value)} isn’t a state. Use done, missed, skipped or pending.`,
      );
    case 'invalidNumber':
      return describeRow(
        failure,
        `${quoteCell(failure.value)} isn’t a number. Correct it, or delete the row.`,
      );
    default:
      return FILE_MESSAGES[failure.code];
  }
}

function describeRow({ rowNumber, entryName }: RowLocation, cause: string): FailureMessage {
  const message = entryName === null ? cause : `${entryName}\n${cause}`;
  return { title: `Check row ${rowNumber}`, message };
}

function quoteCell(value: string): string {
  return value === '' ? 'An empty cell' : `“${truncateText(value, MAX_QUOTED_LENGTH)}”`;
}
