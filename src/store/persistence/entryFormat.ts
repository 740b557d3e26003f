import * as v from 'valibot';
import { INITIAL_STATE, type RootState } from '../rootReducer';
import { KEY_FORMATS, type StorageKey } from './storageKeys';

/** What must happen before a key is overwritten. */
export type WriteGuard =
  | { kind: 'readOnly' }
  | { kind: 'backupRequired'; text: string };

type DecodedEntry<Value> = { value: Value; guard?: WriteGuard };

const envelopeSchema = v.object({
  version: v.optional(v.unknown()),
  data: v.optional(v.unknown()),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values structurally. The order of object keys is ignored. */
function isJsonEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(
      key => first[key] === second[key] || isJsonEqual(first[key], second[key]),
    )
  );
}

export function encodeEntry(key: StorageKey, data: unknown): string {
  return JSON.stringify({ version: KEY_FORMATS[key].version, data });
}

export function decodeEntry<Key extends StorageKey>(
  key: Key,
  text: string | null,
): DecodedEntry<RootState[Key]> {
  if (text === null) {
    return { value: INITIAL_STATE[key] };
  }
  const { version, schema } = KEY_FORMATS[key];
  const backupGuard: WriteGuard = { kind: 'backupRequired', text };
  const envelope = parseJson(text);
  if (!v.is(envelopeSchema, envelope)) {
    return { value: INITIAL_STATE[key], guard: backupGuard };
  }
  if (typeof envelope.version === 'number' && envelope.version > version) {
    return { value: INITIAL_STATE[key], guard: { kind: 'readOnly' } };
  }
  const value = v.parse(schema, envelope.data);
  const isIntact = isJsonEqual({ version, data: value }, envelope);
  return isIntact ? { value } : { value, guard: backupGuard };
}
