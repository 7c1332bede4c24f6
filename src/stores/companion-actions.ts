import * as v from 'valibot';

import {
  cardCommandJsonSchema,
  isCreatedAfterMidnight,
  isSuperseded,
} from '@/domain/companions/commands';
import type { CardCommand } from '@/domain/companions/protocol';
import { addDays, getMonthKey } from '@/domain/dates';
import { getCard } from '@/domain/month-history';
import type { QueuedCommand } from '@/services/companions';

import { applyCardAction } from './deck-actions';
import { refreshClock } from './launch-actions';
import { readMonth } from './month-loading';
import { updateSettings } from './record-writes';
import type { Runtime } from './runtime';

const MAX_APPLIED_ID_COUNT = 100;

/**
 * Applies or rejects each command, and returns the ids to acknowledge once the writes are stored.
 * A command for tomorrow, from a watch that reached midnight first, stays in the queue.
 */
export async function applyQueuedCommands(
  runtime: Runtime,
  queuedCommands: QueuedCommand[],
): Promise<string[]> {
  if (queuedCommands.length === 0) return [];

  // A command can wake a suspended app, whose midnight timer has not fired.
  await refreshClock(runtime);
  const { loadStatus, today } = runtime.store.getState();
  if (loadStatus !== 'ready') return [];

  const tomorrow = addDays(today, 1);
  const settledIds: string[] = [];
  const commandsById = new Map<string, CardCommand>();
  for (const queuedCommand of queuedCommands) {
    const command = parseCommand(runtime, queuedCommand);
    if (command?.date === tomorrow) continue;

    settledIds.push(queuedCommand.id);
    if (command && (await isApplicable(runtime, command))) commandsById.set(command.id, command);
  }

  const commands = [...commandsById.values()];
  commands.sort((left, right) => left.createdAt - right.createdAt);
  for (const command of commands) await applyCommand(runtime, command);
  return settledIds;
}

function parseCommand(runtime: Runtime, { id, json }: QueuedCommand): CardCommand | null {
  const result = v.safeParse(cardCommandJsonSchema, json);
  if (result.success) return result.output;

  const error = new v.ValiError(result.issues);
  runtime.services.logger.logError(`Discarding the malformed watch command "${id}"`, error);
  return null;
}

/**
 * The card's timestamps detect a replay after a crash, because they are stored with its state.
 * `appliedCommandIds` detects a duplicate after Undo, which restores those timestamps.
 */
async function isApplicable(runtime: Runtime, command: CardCommand): Promise<boolean> {
  const { appliedCommandIds } = runtime.store.getState().settings;
  if (appliedCommandIds.includes(command.id) || isCreatedAfterMidnight(command)) return false;

  const history = await readMonth(runtime, getMonthKey(command.date));
  return !isSuperseded(command, getCard(history, command));
}

async function applyCommand(runtime: Runtime, command: CardCommand): Promise<void> {
  const { id, habitId, date, action } = command;
  // A fast watch clock must not date a completion in the future. The time of a skip only orders
  // the deck, and `isSuperseded` needs it unchanged.
  const now = runtime.services.clock.getTimestamp();
  const createdAt = action === 'done' ? Math.min(command.createdAt, now) : command.createdAt;
  const result = await applyCardAction(runtime, { habitId, date, action, createdAt });
  if (result !== 'applied') return;

  const appliedIds = [...runtime.store.getState().settings.appliedCommandIds, id];
  updateSettings(runtime, { appliedCommandIds: appliedIds.slice(-MAX_APPLIED_ID_COUNT) });
}
