/** Fetches the server's current HTML for the page, the menu or the grid, and applies it. */
import { eventPath } from './currentEvent';
import { getElement } from './dom';
import { applyContent } from './morph';
import { fetchHtml } from './requests';

const RETRY_DELAY_MS = 3000;

export const refreshPage = createRefresh(eventPath);
export const refreshMenu = createRefresh(`${eventPath}/fragments/menu`);
const refreshGrid = createRefresh(`${eventPath}/fragments/grid`);

const gridObserver = new IntersectionObserver(
  (entries) => {
    if (entries.some((entry) => entry.isIntersecting)) {
      gridObserver.disconnect();
      void refreshGrid();
    }
  },
  { rootMargin: '100% 0px' },
);

/** If the server left a large grid out of `content`, fetches it once it is within a screen. */
export function loadDeferredGrid(content: Document): void {
  if (content.querySelector('#grid[data-deferred]')) {
    gridObserver.observe(getElement('#grid'));
  }
}

/**
 * Requests run one at a time, and calls made during one share the next. The returned function
 * resolves to false if its request failed, in which case it is retried after a delay.
 */
function createRefresh(url: string): () => Promise<boolean> {
  let latestRequest = Promise.resolve(true);
  let isQueued = false;
  let retryTimer: number | undefined;

  async function loadContent(): Promise<boolean> {
    isQueued = false;
    window.clearTimeout(retryTimer);
    const content = await fetchHtml(url).catch(() => null);
    if (content) {
      applyContent(content);
      loadDeferredGrid(content);
    } else {
      retryTimer = window.setTimeout(queueRequest, RETRY_DELAY_MS);
    }
    return content !== null;
  }

  function queueRequest(): Promise<boolean> {
    if (!isQueued) {
      isQueued = true;
      latestRequest = latestRequest.then(loadContent, loadContent);
    }
    return latestRequest;
  }

  return queueRequest;
}
