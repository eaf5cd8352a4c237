/** Inline errors. The field with the ID `name` has its error in the element `name-error`. */
import { addDelegatedListener, setText } from './dom';

const FIELD_SELECTOR = '[aria-describedby$="-error"]';

export function setUpFieldErrors(): void {
  addDelegatedListener('input', FIELD_SELECTOR, (field) => setFieldError(field, ''));
}

export function clearFieldErrors(form: HTMLFormElement): void {
  listFields(form).forEach((field) => setFieldError(field, ''));
}

/** Copies the errors of `form` from `content`, and focuses the first. Returns whether any exist. */
export function showFieldErrors(form: HTMLFormElement, content: Document): boolean {
  const fields = listFields(form);
  for (const field of fields) {
    setFieldError(field, findErrorElement(content, field)?.textContent ?? '');
  }
  const invalidField = fields.find((field) => findErrorElement(document, field)?.textContent);
  if (invalidField) {
    invalidField.closest('details')?.toggleAttribute('open', true);
    invalidField.focus({ preventScroll: true });
    findErrorElement(document, invalidField)?.scrollIntoView({ block: 'center' });
  }
  return invalidField !== undefined;
}

function listFields(form: HTMLFormElement): HTMLElement[] {
  return [...form.querySelectorAll<HTMLElement>(FIELD_SELECTOR)];
}

function findErrorElement(root: Document, field: HTMLElement): HTMLElement | null {
  return root.getElementById(`${field.id}-error`);
}

function setFieldError(field: HTMLElement, message: string): void {
  const errorElement = findErrorElement(document, field);
  if (errorElement) {
    setText(errorElement, message);
  }
  if (message && field.matches('.text-input')) {
    field.setAttribute('aria-invalid', 'true');
  } else {
    field.removeAttribute('aria-invalid');
  }
}
