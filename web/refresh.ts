/** Fetches the server's current HTML for the page, the menu or the grid, and applies it. */
import { eventPath } from './currentEvent';
import { getElement } from './dom';
import { applyContent } from './morph';
import { setServerReachable } from './offline';
import { fetchEventVersion, fetchHtml } from './requests';

const RETRY_DELAY_MS = 3000;

// All refreshes share one queue, so each reply is newer than the last. Revisions cannot order them,
// because restoring a backup lowers the revision.
let latestRequest = Promise.resolve(true);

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

/** If the server does not answer, starts the refreshes that keep the page offline until it does. */
export function checkServer(): void {
  fetchEventVersion(eventPath).catch(refreshPage);
}

/**
 * Calls made before a request starts share it. The returned function resolves to false if its
 * request failed, in which case it is retried after a delay.
 */
function createRefresh(url: string): () => Promise<boolean> {
  let queuedRequest: Promise<boolean> | null = null;
  let retryTimer: number | undefined;

  async function loadContent(): Promise<boolean> {
    queuedRequest = null;
    window.clearTimeout(retryTimer);
    const content = await fetchHtml(url).catch(() => null);
    setServerReachable(content !== null);
    if (content) {
      applyContent(content);
      loadDeferredGrid(content);
    } else {
      retryTimer = window.setTimeout(queueRequest, RETRY_DELAY_MS);
    }
    return content !== null;
  }

  function queueRequest(): Promise<boolean> {
    if (!queuedRequest) {
      queuedRequest = latestRequest.then(loadContent, loadContent);
      latestRequest = queuedRequest;
    }
    return queuedRequest;
  }

  return queueRequest;
}
