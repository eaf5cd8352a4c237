/** Submits the page's forms without a reload. */
import { closeDialog, openDialog } from './dialog';
import { addDelegatedListener } from './dom';
import { clearDraft, removeFromDraft } from './draft';
import { clearFieldErrors, showFieldErrors } from './fieldErrors';
import { notifyUpdateListeners } from './morph';
import { checkServer, refreshMenu, refreshPage } from './refresh';
import { getPageError, postForm } from './requests';
import { hideSnackbar, showError, showRetryPrompt, showSuccess } from './snackbar';

/** A copy, because a refresh inverts a vote button's value and a retry must not. */
type ButtonField = Pick<HTMLButtonElement, 'name' | 'value'>;

const pendingSubmissions = new WeakMap<HTMLFormElement, { body: string; result: Promise<void> }>();

export function setUpForms(): void {
  addDelegatedListener('submit', 'form', (form: HTMLFormElement, event) => {
    event.preventDefault();
    const button = event.submitter instanceof HTMLButtonElement ? event.submitter : null;
    void submitForm(form, { name: button?.name ?? '', value: button?.value ?? '' });
  });
}

/** A repeat of the form's pending submission is dropped, and a different one waits for it. */
async function submitForm(form: HTMLFormElement, button: ButtonField): Promise<void> {
  const body = String(serializeForm(form, button));
  const pending = pendingSubmissions.get(form);
  if (pending) {
    return body === pending.body ? undefined : pending.result.then(() => submitForm(form, button));
  }

  hideSnackbar();
  form.setAttribute('aria-busy', 'true');
  form.dataset.pendingValue = button.value;
  const result = sendForm(form, button)
    .catch((error: unknown) => {
      showRetryPrompt(error, () => submitForm(form, button));
      checkServer();
    })
    .finally(() => {
      pendingSubmissions.delete(form);
      form.removeAttribute('aria-busy');
      delete form.dataset.pendingValue;
    });
  pendingSubmissions.set(form, { body, result });
}

async function sendForm(form: HTMLFormElement, button: ButtonField): Promise<void> {
  const body = serializeForm(form, button);
  const content = await postForm(form.action, body);
  if (content) {
    if (!openDialog(content)) {
      await reportRefusal(form, content);
    }
    return;
  }

  const changesIdentity = form.hasAttribute('data-changes-identity');
  if (changesIdentity) {
    clearDraft();
  }
  const isRefreshed = await (form.closest('#menu') ? refreshMenu() : refreshPage());
  const isEditedSinceSubmit = String(serializeForm(form, button)) !== String(body);
  if (isRefreshed && !isEditedSinceSubmit) {
    resetFields(changesIdentity ? document.forms : [form]);
  }
  reportSuccess(form);
}

function serializeForm(form: HTMLFormElement, button: ButtonField): URLSearchParams {
  const body = new URLSearchParams(button.name ? { [button.name]: button.value } : {});
  new FormData(form).forEach((value, name) => body.append(name, String(value)));
  return body;
}

/** Makes the fields show what the server holds, and follow it until they are edited again. */
function resetFields(forms: Iterable<HTMLFormElement>): void {
  for (const form of forms) {
    removeFromDraft(form);
    form.reset();
    clearFieldErrors(form);
  }
  notifyUpdateListeners();
}

async function reportRefusal(form: HTMLFormElement, content: Document): Promise<void> {
  closeDialog(form);
  if (!showFieldErrors(form, content)) {
    // The usual cause is a change to the event that the page does not show yet.
    await refreshPage();
    showError(getPageError(content));
  }
}

function reportSuccess(form: HTMLFormElement): void {
  closeDialog(form);
  const { successMessage, successTarget = '' } = form.dataset;
  if (successMessage) {
    showSuccess(successMessage);
  }
  const target = document.getElementById(successTarget);
  target?.focus({ preventScroll: true });
  target?.scrollIntoView();
}
