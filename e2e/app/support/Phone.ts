import { expect, type Page } from '@playwright/test';

import { buildPrivateLink, type EventTokens } from '@/utils/eventLinks';

import { PREVIEW_URL } from './addresses';
import type { AnswerForm } from './answerForm';
import type { CreatedEvent, CreatedResponse } from '../../../dev/ApiClient';
import { EventPage } from '../../web/support/EventPage';

/** One installation of the app, running as the browser preview. */
export class Phone {
  readonly answerForm: AnswerForm;

  constructor(readonly page: Page) {
    this.answerForm = new EventPage(page);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getCell(name: string | RegExp) {
    return this.page.getByRole('cell', { name, exact: true });
  }

  /** The screens below the top of the stack stay mounted, so only visible text is matched. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string) {
    await this.page.getByRole('alertdialog').getByRole('button', { name }).click();
  }

  async launchApp() {
    await this.page.goto('/');
  }

  /** Launches the app with a share link, a private link or a `supperday://` link. */
  async openLink(link: string) {
    await this.page.goto(link.slice(link.indexOf('/e/')));
  }

  /** Ends on the Event screen. */
  async acceptPrivateLink(link: string) {
    await this.openLink(link);
    await this.pressButton('Continue');
    await expect(this.getButton('Use on another device')).toBeVisible();
  }

  openAsOrganizer(event: CreatedEvent) {
    return this.acceptTokens(event, { organizerToken: event.token });
  }

  openAsParticipant(event: CreatedEvent, response: CreatedResponse) {
    return this.acceptTokens(event, { editToken: response.token });
  }

  async openResultsAsViewer(event: CreatedEvent) {
    await this.openLink(event.shareUrl);
    await this.pressButton('See results');
  }

  /** Fills in Create Event for Tue 19 to Sat 23 January, and does not save. */
  async fillNewEvent() {
    await this.launchApp();
    await this.pressButton('Create event');
    await this.getField('Title').fill('Team dinner');
    await this.getField('Place').fill('Harbour Grill');
    await this.getField('Your name').fill('Maya');
    await this.selectDateRange('Tuesday 19 January 2027', 'Saturday 23 January 2027');
  }

  async selectDateRange(firstDay: string, lastDay: string) {
    await this.pressButton(/^Dates:/);
    await this.pressButton(firstDay);
    await this.pressButton(lastDay);
    await this.pressButton('Done');
  }

  /** Starts on the Event screen. */
  async copyPrivateLink() {
    await this.pressButton('Use on another device');
    return this.copyText('Copy private link');
  }

  /** Presses a button that copies, and resolves to the copied text. */
  async copyText(buttonName: string) {
    await this.pressButton(buttonName);
    await expect(this.getText(/ copied/)).toBeVisible();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** An installed app launches without a network, so the preview's own files stay available. */
  async enableAirplaneMode() {
    await this.page.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  private acceptTokens(event: CreatedEvent, tokens: EventTokens) {
    return this.acceptPrivateLink(buildPrivateLink(event.shareUrl, tokens));
  }
}
