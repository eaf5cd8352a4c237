import { localizeTimes } from './times';

const TIMEOUT_MS = 10_000;

export interface Reply {
  /** False if the server refused the request. */
  isOk: boolean;
  /** The reply's HTML, with its times in the viewer's zone. */
  content: Document;
}

/** Fetches a page or a fragment, posting `body` if given. Rejects if a retry could succeed. */
export async function fetchHtml(url: string, body?: URLSearchParams): Promise<Reply> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'X-Requested-With': 'fetch' },
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status >= 500) {
    throw new Error(`url=${url} returned status=${response.status}`);
  }
  const content = new DOMParser().parseFromString(await response.text(), 'text/html');
  // DOMParser parses as if scripts were off, which turns <noscript> content into live elements.
  content.querySelectorAll('noscript').forEach((element) => element.remove());
  localizeTimes(content);
  return { isOk: response.ok, content };
}

/** Returns the reason that a refusal gives. A proxy's own error page gives none. */
export function getPageError(content: Document): string {
  return content.getElementById('page-error')?.textContent ?? 'That didn’t work. Try again';
}
