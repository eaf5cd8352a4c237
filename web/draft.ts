/** Keeps unsent input across updates of the page, and across reloads of this tab. */
import { eventSlug } from './currentEvent';
import { addDelegatedListener } from './dom';
import { addUpdateListener, type Field } from './morph';

const FIELD_SELECTOR = '#page form :is(input, textarea)';
const STORAGE_KEY = `draft:${eventSlug}`;

/** The values of each edited field, by name. An entry outlives its field, which can come back. */
const draft = loadDraft();

export function setUpDraft(): void {
  // The forms accept input before this script has loaded.
  addToDraft(listFields().filter(isEdited));
  addDelegatedListener('input', FIELD_SELECTOR, (field: Field) => addToDraft([field]));
  addUpdateListener(applyDraft);
}

/** Returns whether `field` differs from what the server rendered. */
export function isEdited(field: Field): boolean {
  return isCheckable(field)
    ? field.checked !== field.defaultChecked
    : field.value !== field.defaultValue;
}

export function addToDraft(editedFields: Field[]): void {
  const filledFields = listFields().filter((field) => !isCheckable(field) || field.checked);
  for (const { name } of editedFields) {
    const values = filledFields.filter((field) => field.name === name).map(({ value }) => value);
    draft.set(name, values);
  }
  storeDraft();
}

export function removeFromDraft(form: HTMLFormElement): void {
  for (const name of draft.keys()) {
    if (form.elements.namedItem(name)) {
      draft.delete(name);
    }
  }
  storeDraft();
}

export function clearDraft(): void {
  draft.clear();
  storeDraft();
}

/** Shows the draft in each edited field, and the server's value in every other. */
function applyDraft(): void {
  for (const field of listFields()) {
    const values = draft.get(field.name);
    const text = values?.[0] ?? field.defaultValue;
    if (isCheckable(field)) {
      field.checked = values?.includes(field.value) ?? field.defaultChecked;
    } else if (field.value !== text) {
      field.value = text;
    }
  }
}

function listFields(): Field[] {
  return [...document.querySelectorAll<Field>(FIELD_SELECTOR)];
}

function isCheckable(field: Field): field is HTMLInputElement & { type: 'radio' | 'checkbox' } {
  return field.type === 'radio' || field.type === 'checkbox';
}

function loadDraft(): Map<string, string[]> {
  try {
    return new Map(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]'));
  } catch {
    return new Map();
  }
}

function storeDraft(): void {
  try {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify([...draft]));
  } catch {
    // Where storage is blocked or full, the draft lasts until the page unloads.
  }
}
