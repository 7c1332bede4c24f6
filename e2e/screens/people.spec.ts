import type { SeedData } from '../../dev/scenarios/seed-data';
import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const LONGEST_REASON =
  'So that I can walk the whole ridge with everyone I love, carry my own pack to the top, and still have enough breath left for a terrible joke';

const LONGEST_TEXT_SEED: SeedData = {
  isPro: true,
  profile: { firstName: 'W'.repeat(30), personalWord: 'W'.repeat(12), voice: 'savage' },
  people: [
    { name: 'W'.repeat(30), relation: 'partner' },
    { name: 'نور الهدى', relation: 'mentor' },
    { name: '🐈 小明', relation: 'other' },
  ],
  goals: [LONGEST_REASON],
};

captureState('voice-free', async (page) => {
  await openApp(page, { scenario: 'free', path: '/voice' });
  await expect(page.getByRole('radio', { name: 'Balanced' })).toBeChecked();
});

captureState('voice-pro-longest-name', async (page) => {
  await openApp(page, { seed: LONGEST_TEXT_SEED, path: '/voice' });
  await page.getByRole('radio', { name: 'Gentle' }).tap();
  await expect(page.getByRole('radio', { name: 'Gentle' })).toBeChecked();
});

captureState('people', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/people' });
  await expect(getButton(page, 'Sam')).toContainText('Child · Read 20 pages');
});

captureState('people-empty', async (page) => {
  await openApp(page, { seed: { isPro: true }, path: '/people' });
  await expect(getButton(page, 'Choose a word')).toBeVisible();
});

captureState('people-longest-text', async (page) => {
  await openApp(page, { seed: LONGEST_TEXT_SEED, path: '/people' });
  await expect(page.getByText(LONGEST_REASON)).toBeVisible();
});

captureState('people-locked', async (page) => {
  await openApp(page, { scenario: 'free', path: '/people' });
  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
});

captureState('people-lapsed', async (page) => {
  await openApp(page, { seed: { goals: [LONGEST_REASON] }, path: '/people' });
  await expect(page.getByText('Everything you added here is saved.')).toBeVisible();
});

captureState('person-editor-invalid', async (page) => {
  await openApp(page, { seed: { isPro: true }, path: '/people/person' });
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Enter a name.')).toBeVisible();
});

captureState('person-editor', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/people/person?id=Miso' });
  await expect(page.getByRole('radio', { name: 'Pet' })).toBeChecked();
});

captureState('person-editor-delete', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/people/person?id=Sam' });
  await getButton(page, 'Delete supporter').tap();
  await expect(page.getByText('Delete Sam?')).toBeVisible();
});

captureState('goal-editor', async (page) => {
  await openApp(page, { seed: { isPro: true }, path: '/people/goal' });
  await expect(page.getByLabel('Reason')).toBeEmpty();
});

captureState('goal-editor-longest-text', async (page) => {
  await openApp(page, { seed: LONGEST_TEXT_SEED, path: '/people/goal?id=goal-0' });
  await expect(page.getByText('140/140')).toBeVisible();
});

captureState('word-editor', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/people/word' });
  await expect(page.getByLabel('Personal word')).toHaveValue('Steady');
});
