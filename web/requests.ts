/** Requests to the page's routes. Each rejects on a timeout, a network failure or a 5xx status. */
import { localizeTimes } from './times';

const TIMEOUT_MS = 10_000;

/** Resolves to a page or a fragment, with its times in the viewer's zone. */
export async function fetchHtml(url: string): Promise<Document> {
  return parseHtml(await sendRequest(url));
}

/** Resolves to the version of the event page at `url`, as `{revision}/{today}`. */
export async function fetchEventVersion(url: string): Promise<string | null> {
  const response = await sendRequest(url, { method: 'HEAD' });
  return response.headers.get('X-Event-Version');
}

/** Resolves to null if the write succeeded, and otherwise to a refusal's page or a dialog's. */
export async function postForm(url: string, body: URLSearchParams): Promise<Document | null> {
  const response = await sendRequest(url, { method: 'POST', body, redirect: 'manual' });
  return response.type === 'opaqueredirect' ? null : parseHtml(response);
}

/** Returns the reason that a refusal gives. A proxy's own error page gives none. */
export function getPageError(content: Document): string {
  return content.getElementById('page-error')?.textContent ?? 'That didn’t work. Try again';
}

async function sendRequest(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, {
    ...options,
    headers: { 'X-Requested-With': 'fetch' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status >= 500) {
    throw new Error(`url=${url} returned status=${response.status}`);
  }
  return response;
}

async function parseHtml(response: Response): Promise<Document> {
  const content = new DOMParser().parseFromString(await response.text(), 'text/html');
  // DOMParser parses as if scripts were off, which turns <noscript> content into live elements.
  content.querySelectorAll('noscript').forEach((element) => element.remove());
  localizeTimes(content);
  return content;
}
