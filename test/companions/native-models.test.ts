import {
  compareCompanionModels,
  readModelSources,
  type ModelSources,
} from '../../scripts/native/companion-models';

const sources = readModelSources(process.cwd());

function compareAfterEdit(sourceName: keyof ModelSources, text: string, replacement: string) {
  return compareCompanionModels({
    ...sources,
    [sourceName]: sources[sourceName].replace(text, replacement),
  });
}

test('the Swift and Kotlin models match the TypeScript schemas', () => {
  expect(compareCompanionModels(sources)).toEqual([]);
});

test('reports a renamed Swift field', () => {
  expect(compareAfterEdit('swiftModels', 'let dueCount', 'let totalCount')).toEqual([
    'Missing Swift field: CompanionDay.dueCount: number',
    'Unexpected Swift field: CompanionDay.totalCount: number',
  ]);
});

test('reports a Swift field that is no longer optional', () => {
  expect(compareAfterEdit('swiftModels', 'CompanionPoster?', 'CompanionPoster')).toContain(
    'Missing Swift field: CompanionSnapshot.lockNotice: CompanionPoster?',
  );
});

test('reports a removed Kotlin field', () => {
  expect(compareAfterEdit('kotlinModels', 'val isRing: Boolean,', '')).toEqual([
    'Missing Kotlin field: CompanionCard.isRing: boolean',
  ]);
});

test('reports a Kotlin list of another item type', () => {
  expect(compareAfterEdit('kotlinModels', 'List<String>', 'List<Int>')).toContain(
    'Unexpected Kotlin field: CompanionDay.captions: number[]',
  );
});

test('reports a misspelled key in the Kotlin decoder', () => {
  expect(compareAfterEdit('kotlinJson', 'getInt("dueCount")', 'getInt("due")')).toEqual([
    'Kotlin reads field dueCount from JSON key "due"',
  ]);
});

test('reports a key that the Kotlin encoder omits', () => {
  expect(compareAfterEdit('kotlinJson', '.put("date", command.date)', '')).toEqual([
    'Missing Kotlin command key: date',
  ]);
});

test('reports another protocol version', () => {
  expect(compareAfterEdit('swiftModels', 'ProtocolVersion = 1', 'ProtocolVersion = 2')).toContain(
    'Unexpected Swift protocol version: 2',
  );
});
