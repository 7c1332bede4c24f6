import * as fc from 'fast-check';

import { completeCard, PENDING_CARD, skipCard } from '@/domain/cards';
import { deleteRecord, EMPTY_CATALOG, type Catalog } from '@/domain/catalog';
import { mergeCatalogs, mergeMonths } from '@/domain/merge';
import { EMPTY_MONTH, type MonthHistory } from '@/domain/month-history';
import type { DayCard } from '@/domain/records';

function buildMonth(card: DayCard): MonthHistory {
  return { cards: { walk: { 8: card } }, days: {} };
}

function buildCatalog(reasonText: string, updatedAt: number): Catalog {
  return { ...EMPTY_CATALOG, goals: [{ id: 'goal', reasonText, createdAt: 1, updatedAt }] };
}

describe('mergeCatalogs', () => {
  test('takes the record with the greater updatedAt', () => {
    const newer = buildCatalog('Newer', 2);

    expect(mergeCatalogs(buildCatalog('Older', 1), newer)).toEqual(newer);
  });

  test('resolves a tie the same way on both sides', () => {
    const left = buildCatalog('Left', 1);
    const right = buildCatalog('Right', 1);

    expect(mergeCatalogs(left, right)).toEqual(mergeCatalogs(right, left));
  });

  test('a deletion wins over a later edit', () => {
    const deleted = deleteRecord(buildCatalog('Old', 1), 'goal', 2);

    expect(mergeCatalogs(buildCatalog('Edited', 3), deleted).goals).toEqual([]);
  });

  test('a cleared tombstone wins a tie with a deletion', () => {
    const deleted = deleteRecord(buildCatalog('Goal', 1), 'goal', 2);
    const tombstones = [{ recordId: 'goal', isDeleted: false, updatedAt: 2 }];

    expect(mergeCatalogs(deleted, { ...buildCatalog('Goal', 1), tombstones }).goals).toHaveLength(
      1,
    );
  });

  test('returns local itself for an equal copy', () => {
    const local = buildCatalog('Goal', 1);

    expect(mergeCatalogs(local, buildCatalog('Goal', 1))).toBe(local);
  });

  test('returns local itself when the only incoming record is deleted', () => {
    const local = deleteRecord(buildCatalog('Goal', 1), 'goal', 2);

    expect(mergeCatalogs(local, buildCatalog('Goal', 1))).toBe(local);
  });
});

describe('mergeMonths', () => {
  const smallInteger = fc.nat(2);
  const dayOfMonth = fc.constantFrom('1', '2');
  const card = fc.record<DayCard>({
    state: fc.constantFrom('pending', 'skipped', 'done'),
    skipCount: smallInteger,
    skippedAt: fc.option(smallInteger),
    completedAt: fc.option(smallInteger),
    updatedAt: smallInteger,
  });
  const day = fc.record({
    closed: fc.boolean(),
    closedAt: fc.option(smallInteger),
    updatedAt: smallInteger,
  });
  const month = fc.record({
    cards: fc.dictionary(fc.constantFrom('walk', 'read'), fc.dictionary(dayOfMonth, card)),
    days: fc.dictionary(dayOfMonth, day),
  });

  test('gives the same result in any order and grouping', () => {
    fc.assert(
      fc.property(month, month, month, (first, second, third) => {
        expect(mergeMonths(mergeMonths(first, second), third)).toEqual(
          mergeMonths(mergeMonths(third, second), first),
        );
      }),
      { seed: 1 },
    );
  });

  test('returns local itself when the same month is merged again', () => {
    fc.assert(
      fc.property(month, month, (local, incoming) => {
        const merged = mergeMonths(local, incoming);

        expect(mergeMonths(merged, structuredClone(incoming))).toBe(merged);
      }),
      { seed: 1 },
    );
  });

  test('a completion wins over a later skip', () => {
    const completed = buildMonth(completeCard(PENDING_CARD, 1000));

    expect(mergeMonths(buildMonth(skipCard(PENDING_CARD, 2000)), completed)).toEqual(completed);
  });

  test('drops the cards of a deleted habit from both sides', () => {
    const history = buildMonth(PENDING_CARD);

    expect(mergeMonths(history, history, new Set(['walk']))).toEqual(EMPTY_MONTH);
  });
});
