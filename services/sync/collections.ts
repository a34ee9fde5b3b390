/** The names and types that follow from the collection definitions. */
import type { DailyQuestion, Schemas, SyncPage } from '@/services/api/types';

import {
  COLLECTION_DEFINITIONS,
  type CollectionDefinition,
  SINGLETON_DEFINITIONS,
} from './collection-definitions';

const DEFINITIONS = { ...COLLECTION_DEFINITIONS, ...SINGLETON_DEFINITIONS };
type Definitions = typeof DEFINITIONS;

export type Collection = keyof typeof COLLECTION_DEFINITIONS;
export type Singleton = keyof typeof SINGLETON_DEFINITIONS;
export const COLLECTIONS = Object.keys(COLLECTION_DEFINITIONS) as Collection[];
export type SyncedRecord<Name extends Collection> = SyncPage[Name][number];

export function getDefinition(name: Collection | Singleton): CollectionDefinition {
  return DEFINITIONS[name];
}

export function hasDefinition(name: string): name is Collection | Singleton {
  return name in DEFINITIONS;
}

export function isSingleton(name: string): name is Singleton {
  return name in SINGLETON_DEFINITIONS;
}

export function isWritable(name: Collection): name is WritableCollection {
  return getDefinition(name).schemaName !== undefined;
}

/** Returns the fields of a synced `record` that a create or an update can send. */
export function pickWritableFields(
  name: Collection | Singleton,
  record: Record<string, unknown>,
): Record<string, unknown> {
  const { authorField, buildServerFields } = getDefinition(name);
  const addedFields = Object.keys(buildServerFields?.(String(record.createdAt)) ?? {});
  const serverFields = ['id', 'coupleId', 'createdAt', authorField, ...addedFields];
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !serverFields.includes(field)),
  );
}

/** A schedule entry, cached like a record. `id` is its `questionDate`. */
export type ScheduledQuestion = DailyQuestion & { id: string };

export type TextFieldName = Extract<
  Definitions[keyof Definitions],
  { textFields: unknown }
>['textFields'][number];

/** The collections that the outbox writes. */
export type WritableCollection = {
  [Name in Collection]: Definitions[Name] extends { schemaName: string } ? Name : never;
}[Collection];

/** It is `never` if the API has no such schema. */
type FindSchema<SchemaName> = SchemaName extends keyof Schemas ? Schemas[SchemaName] : never;

/** Every field is required, so that a pending record is complete without server defaults. */
export type CreateFields<Name extends WritableCollection> = Required<
  Omit<FindSchema<`${Definitions[Name]['schemaName']}Create`>, 'id' | 'createdAt'>
>;
export type UpdateFields<Name extends WritableCollection> =
  FindSchema<`${Definitions[Name]['schemaName']}Update`>;
