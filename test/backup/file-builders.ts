import { strToU8, zipSync } from 'fflate';

const HABITBULL_HEADER = 'HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText';

const LOOP_HABIT_DEFAULTS = {
  Name: 'Stretch',
  Type: 'YES_NO',
  Question: '',
  Description: '',
  FrequencyNumerator: 1,
  FrequencyDenominator: 1,
  Color: '#00897B',
  Unit: '',
  'Target Type': '',
  'Target Value': '',
  'Archived?': false,
};

type LoopHabitFields = Partial<typeof LOOP_HABIT_DEFAULTS> & { checkmarks?: string[] };

export function buildSundeckCsv(...rows: string[]) {
  return ['Habit,Date,State', ...rows, ''].join('\n');
}

export function buildHabitBullCsv(...rows: [name: string, date: string, value: number | string][]) {
  const lines = rows.map(([name, date, value]) => `${name},,Health,${date},${value},`);
  return [HABITBULL_HEADER, ...lines, ''].join('\n');
}

export function buildZip(textsByName: Record<string, string>) {
  const entries = Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

/** Builds an export in the layout of Loop 2.3.1. */
export function buildLoopZip(...habits: LoopHabitFields[]) {
  const habitRows = [['Position', ...Object.keys(LOOP_HABIT_DEFAULTS)].join(',')];
  const textsByName: Record<string, string> = {};
  habits.forEach(({ checkmarks = [], ...fields }, index) => {
    const position = String(index + 1).padStart(3, '0');
    const cells = { ...LOOP_HABIT_DEFAULTS, ...fields };
    habitRows.push([position, ...Object.values(cells)].join(','));
    textsByName[`${position} ${cells.Name}/Checkmarks.csv`] = [
      'Date,Value,Notes',
      ...checkmarks,
    ].join('\n');
  });
  return buildZip({ 'Habits.csv': habitRows.join('\n'), ...textsByName });
}
