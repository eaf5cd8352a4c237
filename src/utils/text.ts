import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';

/** Normalises as the server does, so that both count the same length. */
export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

function countCodePoints(text: string): number {
  return [...normalizeText(text)].length;
}

/** Ignores letter case, and the invisible format characters that pasted text can carry. */
export function isSameText(first: string, second: string): boolean {
  return foldCase(first) === foldCase(second);
}

function foldCase(text: string): string {
  return normalizeText(text.replace(/\p{Cf}/gu, '')).toLowerCase();
}

/** Without `emptyMessage`, empty text is valid. */
export function createTextSchema(
  maxLength: number,
  emptyMessage?: string,
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => text !== '' || emptyMessage === undefined, emptyMessage)
    .refine((text) => countCodePoints(text) <= maxLength, `Up to ${maxLength} characters`);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH, 'Enter your name');

/** `formatCount(2, 'vote')` gives `2 votes`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
