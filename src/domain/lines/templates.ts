import type { Relation, Voice } from '../records';
import balanced from './templates/balanced.json';
import direct from './templates/direct.json';
import gentle from './templates/gentle.json';
import savage from './templates/savage.json';

/** One voice's templates by slot. Any template may contain `{name}`. */
interface VoiceTemplates {
  greeting: string[];
  generic: string[];
  /** `{streak}` is a number from 2 up. */
  streak: string[];
  /** `{steps}` includes its unit: "1 step" or "6,240 steps". */
  steps: string[];
  /** Each template contains `{person}`, and some also quote `{reason}`. */
  person: Record<Relation, string[]>;
  /** The quoted `{reason}` comes last, so it reads correctly with any final punctuation. */
  reason: string[];
  skipNag: string[];
}

export type LineSlot = keyof VoiceTemplates;

export const LINE_TEMPLATES: Record<Voice, VoiceTemplates> = { gentle, balanced, direct, savage };
