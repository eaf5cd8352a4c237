/** Fetches the parts of the page that other people change. */
import { eventPath } from './currentEvent';
import { applyContent, isStale } from './morph';
import { fetchHtml } from './requests';

const RETRY_DELAY_MS = 3000;

export const refreshPage = createRefresh(eventPath);
export const refreshMenu = createRefresh(`${eventPath}/fragments/menu`);
const refreshGrid = createRefresh(`${eventPath}/fragments/grid`);

/** Fetches the grid if the server left it out of `content` for its size. */
export function loadDeferredGrid(content: Document): void {
  if (content.querySelector('#grid[data-deferred]')) {
    void refreshGrid();
  }
}

/** Applies the reply to a form even if a refresh overtook it, because that skipped the busy form. */
export function applyFormReply(content: Document): void {
  for (const next of content.querySelectorAll<HTMLElement>('#page, #menu')) {
    const current = document.getElementById(next.id);
    if (current && isStale(next, current)) {
      delete current.dataset.revision;
      void refreshPage();
    }
  }
  applyContent(content);
  loadDeferredGrid(content);
}

/** Calls made while a request is pending share one further request. A failed one is retried. */
function createRefresh(url: string): () => Promise<void> {
  let isPending = false;
  let isOutdated = false;
  let retryTimer: number | undefined;

  return async function refreshContent() {
    isOutdated = true;
    if (isPending) {
      return;
    }
    isPending = true;
    window.clearTimeout(retryTimer);
    try {
      while (isOutdated) {
        isOutdated = false;
        const { content } = await fetchHtml(url);
        applyContent(content);
        loadDeferredGrid(content);
      }
    } catch (error) {
      console.warn(error);
      retryTimer = window.setTimeout(refreshContent, RETRY_DELAY_MS);
    } finally {
      isPending = false;
    }
  };
}
