/** Set all, clearing an answer, the progress count and the notices of the answer form. */
import { isEventMissing } from './currentEvent';
import { addDelegatedListener, getElement, setText } from './dom';
import { addToDraft, isEdited } from './draft';
import { addUpdateListener } from './morph';
import { hideSnackbar, showError } from './snackbar';

const RADIO_SELECTOR = '#answers input';
const CLEAR_KEYS = new Set([' ', 'Backspace', 'Delete']);

// A radio is already checked when its click event fires, so the previous state is kept here.
let checkedRadios = new Set<HTMLInputElement>();
let wasFormOpen = true;
let hasUnsentAnswers = false;
let knownDateRange: string | undefined;

export function setUpAnswerForm(): void {
  addDelegatedListener('click', RADIO_SELECTOR, (radio: HTMLInputElement) => {
    if (checkedRadios.has(radio)) {
      setChecked([radio], () => false);
    }
  });
  addDelegatedListener('keyup', RADIO_SELECTOR, (radio: HTMLInputElement, event) => {
    if (radio.checked && CLEAR_KEYS.has(event.key)) {
      event.preventDefault();
      setChecked([radio], () => false);
    }
  });
  addDelegatedListener('click', '.set-all button', (button: HTMLButtonElement) => {
    setChecked(listRadios(), (radio) => radio.value === button.value);
  });
  addDelegatedListener('input', '#answer-form', updateForm);
  addUpdateListener(updateForm);
}

function listRadios(): HTMLInputElement[] {
  return [...document.querySelectorAll<HTMLInputElement>(RADIO_SELECTOR)];
}

function setChecked(
  radios: HTMLInputElement[],
  isChecked: (radio: HTMLInputElement) => boolean,
): void {
  for (const radio of radios) {
    radio.checked = isChecked(radio);
  }
  addToDraft(radios);
  getElement('#answers').dispatchEvent(new Event('input', { bubbles: true }));
}

function updateForm(): void {
  const form = document.getElementById('answer-form');
  reportClosedForm(form !== null);
  if (!form) {
    return;
  }
  hasUnsentAnswers = listRadios().some(isEdited);
  checkedRadios = new Set(listRadios().filter((radio) => radio.checked));
  setText(getElement('#answered-count'), String(checkedRadios.size));
  getElement('#duplicate-name').hidden = !isNameTaken(getElement('#name'));

  const { dateRange, datesChangedMessage = '' } = form.dataset;
  if (knownDateRange !== undefined && dateRange !== knownDateRange) {
    showError(datesChangedMessage);
  }
  knownDateRange = dateRange;
}

/** Says that the form has closed over unsent answers, until it reopens. */
function reportClosedForm(isFormOpen: boolean): void {
  if (isFormOpen === wasFormOpen) {
    return;
  }
  wasFormOpen = isFormOpen;
  if (isFormOpen) {
    hideSnackbar();
  } else if (hasUnsentAnswers && !isEventMissing()) {
    showError('Answers have closed, so your changes weren’t sent');
  }
}

function isNameTaken(input: HTMLInputElement): boolean {
  const otherNames: string[] = JSON.parse(input.dataset.otherNames ?? '[]');
  return otherNames.map(foldName).includes(foldName(input.value));
}

/** Ignores what `fold_case` on the server does: letter case, spacing and format characters. */
function foldName(name: string): string {
  return name
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize()
    .toUpperCase();
}
