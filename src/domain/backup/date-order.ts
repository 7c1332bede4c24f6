import { isLocalDate, type LocalDate } from '../dates';
import { DATE_ORDERS, parseDate, type DateOrder } from './date-parsing';
import { createCellError, type RowLocation } from './import-error';

interface DateOption {
  order: DateOrder;
  date: LocalDate;
}

/** One date of a file, and what it means in each order that fits the whole file. */
export interface DateOrderQuestion {
  dateText: string;
  options: DateOption[];
}

export class AmbiguousDateError extends Error {
  readonly question: DateOrderQuestion;

  constructor(question: DateOrderQuestion) {
    super(`Date "${question.dateText}" is ambiguous; pass a dateOrder`);
    this.name = 'AmbiguousDateError';
    this.question = question;
  }
}

/**
 * Returns the date of each distinct `dateText`, in the order that fits all of them. Throws
 * `ImportError` when no order fits, and `AmbiguousDateError` when `dateOrder` is null and the
 * orders that fit give different dates.
 */
export function resolveDates(
  cells: (RowLocation & { dateText: string })[],
  dateOrder: DateOrder | null,
): Map<string, LocalDate> {
  const optionsByText = new Map<string, DateOption[]>();
  let orders: readonly DateOrder[] = dateOrder ? [dateOrder] : DATE_ORDERS;
  for (const cell of cells) {
    if (optionsByText.has(cell.dateText)) continue;

    const options = listOptions(cell.dateText, orders);
    if (options.length === 0) {
      const isDate = listOptions(cell.dateText, DATE_ORDERS).length > 0;
      throw createCellError(isDate ? 'mixedDateOrder' : 'invalidDate', cell, cell.dateText);
    }
    optionsByText.set(cell.dateText, options);
    orders = options.map((option) => option.order);
  }

  const datesByText = new Map<string, LocalDate>();
  let question: DateOrderQuestion = { dateText: '', options: [] };
  for (const [dateText, earlierOptions] of optionsByText) {
    const options = earlierOptions.filter((option) => orders.includes(option.order));
    if (options[0]) datesByText.set(dateText, options[0].date);
    if (countDates(options) > countDates(question.options)) question = { dateText, options };
  }
  if (countDates(question.options) > 1) throw new AmbiguousDateError(question);
  return datesByText;
}

function listOptions(dateText: string, orders: readonly DateOrder[]): DateOption[] {
  if (isLocalDate(dateText)) return orders.map((order) => ({ order, date: dateText }));

  return orders.flatMap((order) => {
    const date = parseDate(dateText, order);
    return date === null ? [] : [{ order, date }];
  });
}

function countDates(options: DateOption[]): number {
  return new Set(options.map((option) => option.date)).size;
}
