import { toDayNumber, type LocalDate } from '../dates';
import { formatNumber } from '../format-number';
import type { HabitSummary } from '../habit-summary';
import type { CardKey } from '../month-history';
import { findLinkedPerson } from '../people';
import type { Goal, Habit, Person, Relation, Voice } from '../records';
import { fillTemplate, type TokenValues } from './fill-template';
import { chooseOption, hashText } from './seeded-random';
import { isSkippedRepeatedly } from './skip-nag';
import { LINE_TEMPLATES, type LineSlot } from './templates';

const MIN_STREAK = 2;

/** How a line addresses the user. */
export interface LineStyle {
  voice: Voice;
  firstName: string;
}

/** What the lines of all of today's cards draw on. */
export interface LineContext extends LineStyle {
  today: LocalDate;
  isPro: boolean;
  people: Person[];
  goals: Goal[];
  /** Null without health permission or without a reading for today. */
  stepCount: number | null;
}

/** An eligible slot, with the values of its tokens. */
type SlotOption =
  | { id: Exclude<LineSlot, 'person'>; values: TokenValues }
  | { id: 'person'; values: TokenValues; relation: Relation };

const GREETING: SlotOption = { id: 'greeting', values: {} };
const GENERIC: SlotOption = { id: 'generic', values: {} };

/** Returns the line of a habit's card today. It is deterministic in the habit id and the date. */
export function getCardLine(summary: HabitSummary, context: LineContext): string {
  const cardKey = { habitId: summary.habit.id, date: context.today };
  const seed = hashText(`${cardKey.habitId}:${cardKey.date}`);
  return renderLine(chooseSlot(summary, context, seed), cardKey, context);
}

/** Returns a generic line, which reveals nothing on a lock screen and is true on any date. */
export function getReminderLine(cardKey: CardKey, style: LineStyle): string {
  return renderLine(GENERIC, cardKey, style);
}

/** Precedence: the skip nag, the habit's own person or reason, then a seeded choice. */
function chooseSlot(summary: HabitSummary, context: LineContext, seed: number): SlotOption {
  if (context.isPro) {
    if (isSkippedRepeatedly(summary, context.today)) return { id: 'skipNag', values: {} };

    const linkedSlot = getLinkedSlot(summary.habit, context.people, seed);
    if (linkedSlot) return linkedSlot;
  }
  return chooseOption(listEligibleSlots(summary, context, seed), seed) ?? GENERIC;
}

/** A linked person is always named. With a reason too, half of the seeds also quote it. */
function getLinkedSlot(habit: Habit, people: Person[], seed: number): SlotOption | null {
  const person = findLinkedPerson(people, habit.personId);
  const reason = habit.reason ?? undefined;
  if (person) return createPersonSlot(person, seed % 2 === 0 ? reason : undefined);
  return reason ? { id: 'reason', values: { reason } } : null;
}

function listEligibleSlots(
  { outcome, progress }: HabitSummary,
  { isPro, people, goals, stepCount }: LineContext,
  seed: number,
): SlotOption[] {
  const slots = [GREETING, GENERIC];

  // Excludes today, so that a card keeps its line when it is completed.
  const streak = outcome === 'done' ? progress.streak - 1 : progress.streak;
  if (streak >= MIN_STREAK) slots.push({ id: 'streak', values: { streak: String(streak) } });
  if (stepCount) slots.push({ id: 'steps', values: { steps: formatSteps(stepCount) } });
  if (!isPro) return slots;

  const person = chooseOption(people, seed);
  const goal = chooseOption(goals, seed);
  if (person) slots.push(createPersonSlot(person));
  if (goal) slots.push({ id: 'reason', values: { reason: goal.reasonText } });
  return slots;
}

function createPersonSlot({ name, relation }: Person, reason?: string): SlotOption {
  return { id: 'person', relation, values: { person: name, reason } };
}

function formatSteps(stepCount: number): string {
  return stepCount === 1 ? '1 step' : `${formatNumber(stepCount)} steps`;
}

/** Templates rotate by day number from an offset of the habit's own, so consecutive days differ. */
function renderLine(slot: SlotOption, { habitId, date }: CardKey, style: LineStyle): string {
  const templates = listTemplates(slot, style.voice);
  const offset = hashText(`${habitId}:${slot.id}`);
  const template = templates[(offset + toDayNumber(date)) % templates.length];
  if (!template) throw new Error(`Voice ${style.voice} has no ${slot.id} template for ${date}`);
  return fillTemplate(template, { name: style.firstName, ...slot.values });
}

function listTemplates(slot: SlotOption, voice: Voice): string[] {
  if (slot.id !== 'person') return LINE_TEMPLATES[voice][slot.id];

  const hasReason = slot.values.reason !== undefined;
  return LINE_TEMPLATES[voice].person[slot.relation].filter(
    (template) => template.includes('{reason}') === hasReason,
  );
}
