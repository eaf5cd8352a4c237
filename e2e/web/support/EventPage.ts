import { expect, type Page } from '@playwright/test';

import { addTokenCookie } from './cookies';
import type { CreatedEvent, CreatedResponse } from '../../../dev/ApiClient';

type AnswerLabel = 'Yes' | 'Maybe' | 'No' | 'Clear';

/** The event page in one browser. */
export class EventPage {
  readonly nameField;
  readonly submitButton;
  readonly results;
  readonly grid;
  readonly menu;
  readonly dishField;
  readonly notifications;

  constructor(
    readonly page: Page,
    private readonly isScriptEnabled = true,
  ) {
    this.nameField = page.getByRole('textbox', { name: 'Your name' });
    this.submitButton = page.getByRole('button', { name: 'Submit' });
    this.results = page.getByRole('region', { name: 'Results' });
    this.grid = page.getByRole('table', { name: 'Everyone’s answers' });
    this.menu = page.getByRole('region', { name: 'What shall we eat?' });
    this.dishField = page.getByRole('textbox', { name: 'Suggest a dish' });
    this.notifications = page.getByRole('complementary', { name: 'Notifications' });
  }

  /** Opens the event, as the owner of `response` if given, and waits until it receives updates. */
  async openEvent(event: CreatedEvent, response?: CreatedResponse) {
    if (response) {
      await addTokenCookie(this.page.context(), event.shareUrl, response.token);
    }
    await this.page.goto(event.shareUrl);
    if (this.isScriptEnabled) {
      await expect(this.page.locator('body')).toContainClass('is-live');
    }
  }

  /** Opens the event with its socket blocked, so that the page misses every change. */
  async openEventWithoutUpdates(event: CreatedEvent) {
    await this.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await this.page.route(/socket\.io/, (route) => route.abort());
    await this.page.goto(event.shareUrl);
  }

  getAnswer(day: string, answer: AnswerLabel) {
    return this.page.getByRole('radiogroup', { name: day }).getByRole('radio', { name: answer });
  }

  getDateRow(day: string) {
    return this.page.getByRole('radiogroup', { name: day }).locator('..');
  }

  getCells(rowName: string) {
    const header = this.page.getByRole('rowheader', { name: rowName, exact: true });
    return this.grid.getByRole('row').filter({ has: header }).getByRole('cell');
  }

  getOption(label: string) {
    return this.menu.getByRole('listitem').filter({ hasText: label });
  }

  getVoteButton(label: string) {
    return this.getOption(label).getByRole('button');
  }

  /** Types `name` and answers yes to `day`. */
  async fillForm(name = 'Kit', day = 'Thu 10 Jun') {
    await this.nameField.fill(name);
    await this.getAnswer(day, 'Yes').check();
  }
}
