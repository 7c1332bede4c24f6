import type { Person } from '../records';
import { fillTemplate, type TokenValues } from './fill-template';
import type { LineStyle } from './line-selection';
import { LINE_TEMPLATES } from './templates';

// A preview shows the first template of its slot.

export function getVoiceSample({ voice, firstName }: LineStyle): string {
  return fillFirstTemplate(LINE_TEMPLATES[voice].generic, { name: firstName });
}

export function getPersonSample(
  { name, relation }: Pick<Person, 'name' | 'relation'>,
  { voice, firstName }: LineStyle,
): string {
  const templates = LINE_TEMPLATES[voice].person[relation];
  return fillFirstTemplate(templates, { name: firstName, person: name });
}

export function getReasonSample(reason: string, { voice, firstName }: LineStyle): string {
  return fillFirstTemplate(LINE_TEMPLATES[voice].reason, { name: firstName, reason });
}

function fillFirstTemplate([template = '']: string[], values: TokenValues): string {
  return fillTemplate(template, values);
}
