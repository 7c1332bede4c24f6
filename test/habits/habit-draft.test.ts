import {
  applyEdits,
  getDraftErrors,
  NEW_HABIT_DRAFT,
  toHabitInput,
  type HabitDraft,
} from '@/features/habits/editor/habit-draft';

const WALK_DRAFT: HabitDraft = {
  ...NEW_HABIT_DRAFT,
  title: 'Morning walk',
  word: 'Walk',
  sceneId: 'trail',
};

describe('applyEdits', () => {
  test('proposes a word and a scene from the title of a new habit', () => {
    const draft = applyEdits(NEW_HABIT_DRAFT, { title: 'Read 20 pages' });

    expect(draft).toMatchObject({ word: 'Read', sceneId: 'cabin' });
  });

  test('keeps a typed word and still proposes the scene', () => {
    const draft = applyEdits(NEW_HABIT_DRAFT, { word: 'Escape', title: 'Read 20 pages' });

    expect(draft).toMatchObject({ word: 'Escape', sceneId: 'cabin' });
  });

  test('keeps a chosen scene and still proposes the word', () => {
    const draft = applyEdits(NEW_HABIT_DRAFT, { sceneId: 'trail', title: 'Read 20 pages' });

    expect(draft).toMatchObject({ word: 'Read', sceneId: 'trail' });
  });

  test('leaves a cleared word empty', () => {
    expect(applyEdits(WALK_DRAFT, { word: '' }).word).toBe('');
  });

  test('updates a saved word and scene that were proposals', () => {
    const draft = applyEdits(WALK_DRAFT, { title: 'Morning run' });

    expect(draft).toMatchObject({ word: 'Run', sceneId: 'coast' });
  });

  test('keeps a saved word and scene that the user chose', () => {
    const draft = applyEdits(
      { ...WALK_DRAFT, word: 'Roam', sceneId: 'dunes' },
      { title: 'Morning run' },
    );

    expect(draft).toMatchObject({ word: 'Roam', sceneId: 'dunes' });
  });
});

describe('getDraftErrors', () => {
  test('accepts the longest allowed text', () => {
    const draft = {
      ...WALK_DRAFT,
      title: 'W'.repeat(40),
      word: '👨‍👩‍👧'.repeat(12),
      reason: 'W'.repeat(140),
    };

    expect(getDraftErrors(draft)).toBeNull();
  });

  test.each([
    ['title', 'Give your habit a title.', ' '],
    ['title', 'Use 40 characters or fewer.', 'W'.repeat(41)],
    ['word', 'Enter a word.', ''],
    ['word', 'Use 12 characters or fewer.', 'W'.repeat(13)],
    ['weekdays', 'Choose at least one day.', 0],
    ['reason', 'Use 140 characters or fewer.', 'W'.repeat(141)],
  ])('reports an invalid %s with "%s"', (field, message, value) => {
    expect(getDraftErrors({ ...WALK_DRAFT, [field]: value })).toEqual({ [field]: message });
  });
});

describe('toHabitInput', () => {
  test('converts a blank reason to null', () => {
    expect(toHabitInput({ ...WALK_DRAFT, reason: ' \n' }).reason).toBeNull();
  });
});
