/** Merges server-rendered HTML into the page, keeping focus, scroll and unsent input. */
import { Idiomorph } from 'idiomorph';

// The viewer or the script sets these, so the server's HTML says nothing about them.
const CLIENT_ATTRIBUTES = new Set(['open', 'aria-busy', 'aria-invalid', 'data-pending-value']);

const updateListeners: (() => void)[] = [];

/** Runs `listener` now and after every update of the page. */
export function addUpdateListener(listener: () => void): void {
  updateListeners.push(listener);
  listener();
}

export function notifyUpdateListeners(): void {
  updateListeners.forEach((listener) => listener());
}

/** Updates the page from a fetched page or fragment. Elements are paired by ID. */
export function applyContent(content: Document): void {
  for (const next of content.querySelectorAll('#page, body > [data-fragment]')) {
    const current = document.getElementById(next.id);
    if (current) {
      void Idiomorph.morph(current, next, {
        callbacks: { beforeNodeMorphed, beforeAttributeUpdated },
      });
    }
  }
  if (content.getElementById('page')) {
    document.title = content.title;
  }
  notifyUpdateListeners();
}

function beforeNodeMorphed(current: Node, next: Node): boolean {
  if (!(current instanceof HTMLElement && next instanceof HTMLElement)) {
    return true;
  }
  // A loaded grid stays until its own fragment replaces it.
  const isDeferred = current.id === next.id && next.hasAttribute('data-deferred');
  // A field's error belongs to this viewer's last submission, so a refresh has none.
  if (isDeferred || current.isEqualNode(next) || current.classList.contains('field-error')) {
    return false;
  }
  if (isField(current) && isField(next)) {
    updateFieldDefaults(current, next);
    return false;
  }
  return true;
}

function beforeAttributeUpdated(name: string): boolean {
  return !CLIENT_ATTRIBUTES.has(name);
}

export type Field = HTMLInputElement | HTMLTextAreaElement;

function isField(element: HTMLElement): element is Field {
  return element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
}

/** Only the default changes. draft.ts chooses between it and unsent input. */
function updateFieldDefaults(current: Field, next: Field): void {
  current.defaultValue = next.defaultValue;
  current.toggleAttribute('checked', next.hasAttribute('checked'));
  Object.assign(current.dataset, next.dataset);
}
