import { addDelegatedListener, getElement } from './dom';

const SUCCESS_DURATION_MS = 4000;

const notifications = getElement('.notifications');
const snackbar = getElement('#snackbar');
const retryButton = getElement('#snackbar-retry');
let hideTimer: number | undefined;

export function setUpSnackbars(): void {
  addDelegatedListener('click', '.snackbar-dismiss', (button) => {
    button.closest('.snackbar')?.toggleAttribute('hidden', true);
  });
}

export function showSuccess(message: string): void {
  showSnackbar('success', message);
  hideTimer = window.setTimeout(hideSnackbar, SUCCESS_DURATION_MS);
}

/** The error stays until it is dismissed or the next request starts. */
export function showError(message: string): void {
  showSnackbar('error', message);
}

/** Reports a request that rejected with `error`, and offers to run `retry`. */
export function showRetryPrompt(error: unknown, retry: () => unknown): void {
  showSnackbar('error', describeFailure(error), retry);
}

export function hideSnackbar(): void {
  snackbar.hidden = true;
}

/** A modal dialog covers everything outside itself, and makes it inert. */
export function moveNotifications(parent: HTMLElement): void {
  parent.append(notifications);
}

function showSnackbar(kind: 'success' | 'error', message: string, retry?: () => unknown): void {
  window.clearTimeout(hideTimer);
  getElement('#snackbar-message').textContent = message;
  retryButton.hidden = !retry;
  retryButton.onclick = retry ?? null;
  snackbar.dataset.kind = kind;
  snackbar.hidden = false;
}

function describeFailure(error: unknown): string {
  if (error instanceof DOMException) {
    return 'That’s taking too long. What you entered is still here';
  }
  return error instanceof TypeError
    ? 'We can’t reach Supperday. Check your connection'
    : 'Something went wrong. What you entered is still here';
}
