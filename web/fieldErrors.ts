/** Inline errors. Each is a `.field-error` that its field names in `aria-describedby`. */
import { addDelegatedListener, getElement, setText } from './dom';

const FIELD_SELECTOR = '[aria-describedby$="-error"]';

export function setUpFieldErrors(): void {
  addDelegatedListener('input', FIELD_SELECTOR, (field) => setFieldError(field, ''));
}

/** Copies the errors of `form` from `content`, and focuses the first. Returns whether any exist. */
export function showFieldErrors(form: HTMLFormElement, content: Document): boolean {
  let firstInvalidField: HTMLElement | undefined;
  for (const field of form.querySelectorAll<HTMLElement>(FIELD_SELECTOR)) {
    const message = content.getElementById(`${field.id}-error`)?.textContent ?? '';
    setFieldError(field, message);
    if (message) {
      firstInvalidField ??= field;
    }
  }
  if (!firstInvalidField) {
    return false;
  }
  firstInvalidField.closest('details')?.toggleAttribute('open', true);
  firstInvalidField.focus({ preventScroll: true });
  getElement(`#${firstInvalidField.id}-error`).scrollIntoView({ block: 'center' });
  return true;
}

function setFieldError(field: HTMLElement, message: string): void {
  setText(getElement(`#${field.id}-error`), message);
  if (message && field.matches('.text-input')) {
    field.setAttribute('aria-invalid', 'true');
  } else {
    field.removeAttribute('aria-invalid');
  }
}
