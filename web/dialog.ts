/** Shows the server's dialog pages over the event page. */
import { isEventMissing } from './currentEvent';
import { addDelegatedListener, getElement } from './dom';
import { addUpdateListener } from './morph';
import { fetchHtml, getPageError } from './requests';
import { hideSnackbar, moveNotifications, showError, showRetryPrompt } from './snackbar';

const dialog = getElement<HTMLDialogElement>('#dialog');

export function setUpDialogs(): void {
  addDelegatedListener('click', 'a[data-opens-dialog]', (link: HTMLAnchorElement, event) => {
    event.preventDefault();
    void loadDialog(link);
  });
  addDelegatedListener('click', '[data-closes-dialog]', (button, event) => {
    event.preventDefault();
    button.closest('dialog')?.close();
  });
  // The content fills the dialog, so only a click on the backdrop targets the dialog itself.
  addDelegatedListener('click', 'dialog', (clickedDialog: HTMLDialogElement, event) => {
    if (event.target === clickedDialog) {
      clickedDialog.close();
    }
  });
  dialog.addEventListener('close', () => {
    moveNotifications(document.body);
    // The content can hold a private link.
    getElement('#dialog-content').replaceChildren();
  });
  addUpdateListener(() => {
    if (isEventMissing()) {
      document.querySelectorAll('dialog').forEach((element) => element.close());
    }
  });
}

/** Opens the dialog that `content` holds. Returns false if it holds none. */
export function openDialog(content: Document): boolean {
  const dialogContent = content.querySelector('main > #dialog-content');
  if (dialogContent) {
    getElement('#dialog-content').replaceWith(dialogContent);
    moveNotifications(dialog);
    dialog.showModal();
  }
  return dialogContent !== null;
}

/** Closes the dialog if it holds a button of `form`. */
export function closeDialog(form: HTMLFormElement): void {
  if ([...form.elements].some((element) => dialog.contains(element))) {
    dialog.close();
  }
}

async function loadDialog(link: HTMLAnchorElement): Promise<void> {
  hideSnackbar();
  link.setAttribute('aria-busy', 'true');
  try {
    const content = await fetchHtml(link.href);
    if (!openDialog(content)) {
      showError(getPageError(content));
    }
  } catch (error) {
    showRetryPrompt(error, () => loadDialog(link));
  } finally {
    link.removeAttribute('aria-busy');
  }
}
