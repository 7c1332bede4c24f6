import { readFileSync } from 'node:fs';
import path from 'node:path';

import type * as v from 'valibot';

import {
  cardCommandSchema,
  companionCardSchema,
  companionDaySchema,
  companionPosterSchema,
  companionSnapshotSchema,
  PROTOCOL_VERSION,
} from '@/domain/companions/protocol';

import { compareNames } from './compare-names';

const SCHEMAS_BY_MODEL = {
  CompanionSnapshot: companionSnapshotSchema,
  CompanionDay: companionDaySchema,
  CompanionCard: companionCardSchema,
  CompanionPoster: companionPosterSchema,
  CardCommand: cardCommandSchema,
};

const JSON_TYPES_BY_NATIVE_TYPE: Record<string, string> = {
  String: 'string',
  CardAction: 'string',
  Bool: 'boolean',
  Boolean: 'boolean',
  Int: 'number',
  Int64: 'number',
  Long: 'number',
};

const KOTLIN_DIRECTORY = 'modules/companions/android/src/shared/java/app/sundeck/companions';

/** A Swift struct or a Kotlin data class, up to its unindented closing bracket. */
const MODEL_PATTERN = /^(?:struct|data class) (\w+)(.*?)^[})]/gms;
const FIELD_PATTERN = /\b(?:let|val|var) (\w+): ([^\s,]+)/g;
const ARRAY_TYPE_PATTERN = /^(?:\[|List<)(.+)[\]>]$/;
const VERSION_PATTERN = /protocol_?version = (\d+)/gi;
const KOTLIN_KEY_READ_PATTERN = /(\w+) = (?:get|opt)\w+\("(\w+)"\)/g;
const KOTLIN_KEY_WRITE_PATTERN = /\.put\("(\w+)"/g;

export interface ModelSources {
  swiftModels: string;
  kotlinModels: string;
  kotlinJson: string;
}

type FieldSchema = v.GenericSchema & { wrapped?: FieldSchema; item?: FieldSchema };

export function readModelSources(projectRoot: string): ModelSources {
  function readSource(relativePath: string): string {
    return readFileSync(path.join(projectRoot, relativePath), 'utf8');
  }
  return {
    swiftModels: readSource('targets/_shared/CompanionModels.swift'),
    kotlinModels: readSource(`${KOTLIN_DIRECTORY}/CompanionModels.kt`),
    kotlinJson: readSource(`${KOTLIN_DIRECTORY}/CompanionJson.kt`),
  };
}

/** Returns each difference in a field's name or type between the native models and the schemas. */
export function compareCompanionModels(sources: ModelSources): string[] {
  return [
    ...compareModels('Swift', sources.swiftModels),
    ...compareModels('Kotlin', sources.kotlinModels),
    ...compareKotlinKeys(sources.kotlinJson),
  ];
}

function compareModels(language: string, source: string): string[] {
  const versions = [...source.matchAll(VERSION_PATTERN)].flatMap((match) => match.slice(1));
  return [
    ...compareNames(`${language} field`, listNativeFields(source), listSchemaFields()),
    ...compareNames(`${language} protocol version`, versions, [String(PROTOCOL_VERSION)]),
  ];
}

/** Swift derives its JSON keys from the field names. Kotlin spells them out. */
function compareKotlinKeys(source: string): string[] {
  const writtenKeys = [...source.matchAll(KOTLIN_KEY_WRITE_PATTERN)].flatMap((match) =>
    match.slice(1),
  );
  const misreadKeys = [...source.matchAll(KOTLIN_KEY_READ_PATTERN)]
    .filter(([, fieldName, key]) => fieldName !== key)
    .map(([, fieldName, key]) => `Kotlin reads field ${fieldName} from JSON key "${key}"`);
  return [
    ...compareNames('Kotlin command key', writtenKeys, Object.keys(cardCommandSchema.entries)),
    ...misreadKeys,
  ];
}

/** Returns entries such as `CompanionDay.cards: CompanionCard[]`. */
function listSchemaFields(): string[] {
  return Object.entries(SCHEMAS_BY_MODEL).flatMap(([modelName, { entries }]) =>
    Object.entries<FieldSchema>(entries).map(
      ([fieldName, schema]) => `${modelName}.${fieldName}: ${formatSchemaType(schema)}`,
    ),
  );
}

function formatSchemaType(schema: FieldSchema): string {
  if (schema.wrapped) return `${formatSchemaType(schema.wrapped)}?`;
  if (schema.item) return `${formatSchemaType(schema.item)}[]`;
  if (schema.type === 'picklist') return 'string';

  const model = Object.entries(SCHEMAS_BY_MODEL).find(([, modelSchema]) => modelSchema === schema);
  return model?.[0] ?? schema.type;
}

function listNativeFields(source: string): string[] {
  return [...source.matchAll(MODEL_PATTERN)].flatMap(([, modelName, body = '']) =>
    [...body.matchAll(FIELD_PATTERN)].map(
      ([, fieldName, type = '']) => `${modelName}.${fieldName}: ${formatNativeType(type)}`,
    ),
  );
}

function formatNativeType(type: string): string {
  if (type.endsWith('?')) return `${formatNativeType(type.slice(0, -1))}?`;

  const itemType = ARRAY_TYPE_PATTERN.exec(type)?.[1];
  return itemType ? `${formatNativeType(itemType)}[]` : (JSON_TYPES_BY_NATIVE_TYPE[type] ?? type);
}
