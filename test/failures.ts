import type { ErrorBody, ErrorCode } from '@/services/api/generated';

/** A reply of the fake server other than success. */
export class Failure {
  constructor(readonly buildResponse: () => Promise<Response>) {}
}

/** The server receives the request, and the connection drops before the reply. */
export const LOST_REPLY = new Failure(() => Promise.reject(new TypeError('Connection reset')));
export const NO_REPLY = new Failure(() => new Promise(() => {}));
export const SERVER_ERROR = buildHtmlReply(500);
export const BAD_GATEWAY = buildHtmlReply(502);
export const CAPTIVE_PORTAL = buildHtmlReply(200);

const REFUSALS = {
  invalid_token: [403, 'You aren’t allowed to do that'],
  event_not_found: [404, 'Event not found'],
  response_not_found: [404, 'Those answers no longer exist'],
  menu_option_not_found: [404, 'That dish was deleted'],
  event_full: [409, 'This event is full'],
  event_confirmed: [409, 'The date is confirmed'],
  dates_changed: [409, 'The dates have changed'],
  event_removed: [410, 'This event was removed'],
  validation_failed: [422, 'Check what you entered'],
  rate_limited: [429, 'Too many tries. Wait a minute'],
} satisfies Partial<Record<ErrorCode, [status: number, userMessage: string]>>;

export function buildRefusal(code: keyof typeof REFUSALS, fieldErrors?: Record<string, string>) {
  const [status, userMessage] = REFUSALS[code];
  const body: ErrorBody = { code, detail: code, userMessage, fieldErrors };
  return new Failure(async () => Response.json(body, { status }));
}

function buildHtmlReply(status: number) {
  const headers = { 'Content-Type': 'text/html' };
  return new Failure(async () => new Response('<html></html>', { status, headers }));
}
