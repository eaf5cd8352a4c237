/** The layout of tokens and the device ID in secure storage. */
import { getRandomValues } from 'expo-crypto';
import { z } from 'zod';

import type { EventCreate } from '@/services/api/generated';
import type { SecureStorageAdapter } from '@/services/device/secureStorage';
import type { EventTokens } from '@/utils/eventLinks';

import { parseStoredJson } from './parseStoredJson';

/** A creation that was sent, or was about to be, and that has had no reply. */
export interface PendingCreation {
  organizerToken: string;
  body: EventCreate;
}

export interface Credentials {
  deviceId: string;
  tokensBySlug: Record<string, EventTokens>;
  pendingCreation: PendingCreation | null;
}

const DEVICE_ID_KEY = 'deviceId';
const PENDING_CREATION_KEY = 'pendingCreation';
// A page of 150 slugs is 1,951 bytes as JSON, within the limit of one value.
const SLUGS_PER_PAGE = 150;

const tokensSchema = z.object({
  editToken: z.string().optional(),
  organizerToken: z.string().optional(),
});
const pendingCreationSchema = z.object({
  organizerToken: z.string(),
  body: z.custom<EventCreate>((body) => body instanceof Object),
});

/** Returns 32 random bytes as hex. */
export function generateToken(): string {
  const bytes = getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Creates the device ID if there is none. `knownSlugs` are read even if the index lacks them. */
export async function loadCredentials(
  storage: SecureStorageAdapter,
  knownSlugs: string[],
): Promise<Credentials> {
  const tokensBySlug: Record<string, EventTokens> = {};
  for (const slug of new Set([...(await readSlugIndex(storage)), ...knownSlugs])) {
    const tokens = parseStoredJson(await storage.getItem(getTokensKey(slug)), tokensSchema);
    if (tokens) {
      tokensBySlug[slug] = tokens;
    }
  }
  return {
    deviceId: (await storage.getItem(DEVICE_ID_KEY)) ?? (await replaceDeviceId(storage)),
    tokensBySlug,
    pendingCreation: parseStoredJson(
      await storage.getItem(PENDING_CREATION_KEY),
      pendingCreationSchema,
    ),
  };
}

export async function replaceDeviceId(storage: SecureStorageAdapter): Promise<string> {
  const deviceId = generateToken();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function writeEventTokens(
  storage: SecureStorageAdapter,
  slug: string,
  tokens: EventTokens | null,
): Promise<void> {
  return writeJson(storage, getTokensKey(slug), tokens);
}

export function writePendingCreation(
  storage: SecureStorageAdapter,
  pendingCreation: PendingCreation | null,
): Promise<void> {
  return writeJson(storage, PENDING_CREATION_KEY, pendingCreation);
}

/** Secure storage cannot list its keys, so the slugs are indexed. The last page is never full. */
export async function writeSlugIndex(
  storage: SecureStorageAdapter,
  slugs: string[],
): Promise<void> {
  for (let offset = 0; offset <= slugs.length; offset += SLUGS_PER_PAGE) {
    await writeJson(storage, getIndexKey(offset), slugs.slice(offset, offset + SLUGS_PER_PAGE));
  }
}

async function readSlugIndex(storage: SecureStorageAdapter): Promise<string[]> {
  const slugs: string[] = [];
  let page: string[];
  do {
    const text = await storage.getItem(getIndexKey(slugs.length));
    page = parseStoredJson(text, z.array(z.string())) ?? [];
    slugs.push(...page);
  } while (page.length === SLUGS_PER_PAGE);
  return slugs;
}

function writeJson(
  storage: SecureStorageAdapter,
  key: string,
  value: object | null,
): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}

function getTokensKey(slug: string): string {
  return `tokens.${slug}`;
}

function getIndexKey(offset: number): string {
  return `slugs.${offset}`;
}
