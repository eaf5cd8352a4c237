/** Submits the page's forms without a reload. */
import { closeDialog, openDialog } from './dialog';
import { addDelegatedListener } from './dom';
import { showFieldErrors } from './fieldErrors';
import { notifyUpdateListeners } from './morph';
import { applyFormReply, refreshPage } from './refresh';
import { fetchHtml, getPageError, type Reply } from './requests';
import { hideSnackbar, showError, showRetryPrompt, showSuccess } from './snackbar';

type Fields = Record<string, string>;

export function setUpForms(): void {
  addDelegatedListener('submit', 'form', (form: HTMLFormElement, event) => {
    event.preventDefault();
    // A retry must repeat this value, although a refresh can invert a vote button's.
    const button = event.submitter;
    const hasValue = button instanceof HTMLButtonElement && button.name !== '';
    void submitForm(form, hasValue ? { [button.name]: button.value } : {});
  });
}

async function submitForm(form: HTMLFormElement, buttonFields: Fields): Promise<void> {
  if (form.hasAttribute('aria-busy')) {
    return;
  }
  hideSnackbar();
  const body = serializeForm(form, buttonFields);
  let reply: Reply;
  try {
    form.setAttribute('aria-busy', 'true');
    reply = await fetchHtml(form.action, body);
  } catch (error) {
    showRetryPrompt(error, () => submitForm(form, buttonFields));
    // Refreshes skipped the form while it was busy.
    void refreshPage();
    return;
  } finally {
    form.removeAttribute('aria-busy');
  }

  if (openDialog(reply.content)) {
    return;
  }
  const isEditedSinceSubmit = String(serializeForm(form, buttonFields)) !== String(body);
  const pageError = getPageError(reply.content);
  closeDialog();
  applyFormReply(reply.content);
  const hasFieldErrors = form.isConnected && showFieldErrors(form, reply.content);
  if (reply.isOk) {
    if (!isEditedSinceSubmit) {
      resetFields(form);
    }
    announceSuccess(form);
  } else if (!hasFieldErrors) {
    showError(pageError);
  }
}

function serializeForm(form: HTMLFormElement, buttonFields: Fields): URLSearchParams {
  const body = new URLSearchParams(buttonFields);
  new FormData(form).forEach((value, name) => body.append(name, String(value)));
  return body;
}

/** Makes fields show what the server holds again, and follow it from now on. */
function resetFields(form: HTMLFormElement): void {
  const forms = form.hasAttribute('data-changes-identity') ? [...document.forms] : [form];
  forms.forEach((formToReset) => formToReset.reset());
  notifyUpdateListeners();
}

function announceSuccess(form: HTMLFormElement): void {
  const { successMessage, successTarget } = form.dataset;
  if (successMessage) {
    showSuccess(successMessage);
  }
  if (successTarget) {
    const target = document.getElementById(successTarget);
    target?.focus({ preventScroll: true });
    target?.scrollIntoView();
  }
}
