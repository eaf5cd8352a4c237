import { expect } from '@playwright/test';

import type { EventPage } from '../../web/support/EventPage';

/** Respond has the same roles and labels as the web page's form. */
export type AnswerForm = Pick<
  EventPage,
  'page' | 'nameField' | 'submitButton' | 'getAnswer' | 'fillForm'
>;

/** Resolves once the server has stored the answers. */
export async function submitAnswers(form: AnswerForm) {
  await form.submitButton.click();
  await expect(form.page.getByText(/answers (are )?saved/i)).toBeVisible();
}
