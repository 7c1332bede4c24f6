import { lruMemoize } from 'reselect';

import { MS_PER_DAY, MS_PER_MINUTE, type LocalDate, type Timestamp } from './dates';

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** Converts between instants and the wall clock of one time zone. */
export interface ZoneConverter {
  getLocalDate(timestamp: Timestamp): LocalDate;
  getLocalTime(timestamp: Timestamp): LocalTime;
  /** A time that DST repeats is its first occurrence; a time that DST skips moves forward. */
  getTimestamp(date: LocalDate, time: LocalTime): Timestamp;
}

// Constructing a formatter costs far more than using it, so the latest one is reused.
const getFormatter = lruMemoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

export function createZoneConverter(timeZone: string): ZoneConverter {
  const fixedOffsetMs = parseFixedOffsetMs(timeZone);
  const formatter = getFormatter(fixedOffsetMs === null ? timeZone : 'UTC');

  function getWallClock(timestamp: Timestamp): { date: LocalDate; time: LocalTime } {
    const parts = formatter.formatToParts(timestamp + (fixedOffsetMs ?? 0));
    const { year, month, day, hour, minute } = Object.fromEntries(
      parts.map((part) => [part.type, part.value]),
    );
    // For `h23`, Hermes on Android passes ICU the field `kk`, whose range is 1 to 24.
    return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
  }

  function getOffsetMs(timestamp: Timestamp): number {
    const { date, time } = getWallClock(timestamp);
    return parseAsUtc(date, time) - timestamp;
  }

  return {
    getLocalDate: (timestamp) => getWallClock(timestamp).date,
    getLocalTime: (timestamp) => getWallClock(timestamp).time,
    getTimestamp(date, time) {
      const utcTimestamp = parseAsUtc(date, time);
      const earlierOffsetMs = getOffsetMs(utcTimestamp - MS_PER_DAY);
      const laterOffsetMs = getOffsetMs(utcTimestamp + MS_PER_DAY);
      if (earlierOffsetMs === laterOffsetMs) return utcTimestamp - earlierOffsetMs;

      const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
        (offsetMs) => getOffsetMs(utcTimestamp - offsetMs) === offsetMs,
      );
      return utcTimestamp - (validOffsetMs ?? earlierOffsetMs);
    },
  };
}

function parseAsUtc(date: LocalDate, time: LocalTime): Timestamp {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Android can report a zone as `GMT+01:00`, which `Intl` rejects. Returns null for any other id. */
function parseFixedOffsetMs(timeZone: string): number | null {
  const [, sign, hours, minutes] = /^GMT([+-])(\d\d):(\d\d)$/.exec(timeZone) ?? [];
  if (!sign) return null;

  const offsetMs = (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
  return sign === '+' ? offsetMs : -offsetMs;
}
