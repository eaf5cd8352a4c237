import type { ZodType } from 'zod';

/** Returns null if `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  schema: ZodType<Value>,
): Value | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
