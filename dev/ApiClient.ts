/** Creates demo and test data through the server's HTTP API. */
import assert from 'node:assert';
import { randomBytes } from 'node:crypto';

import type {
  Answer,
  Attendance,
  AttendanceInput,
  BookingSummary,
  EventCreate,
  EventDetails,
  EventUpdate,
  Menu,
  MenuOptionTally,
  OwnResponse,
  ResponseInput,
  Results,
} from '@/services/api/generated';

/** `token` is the organizer token. */
export type CreatedEvent = EventDetails & { token: string };
/** `token` is the edit token. */
export type CreatedResponse = OwnResponse & { token: string };

const EVENT_BODY: EventCreate = {
  title: 'Team dinner',
  place: 'Harbour Grill',
  startDate: '2027-06-10',
  endDate: '2027-06-12',
  meetTime: '19:00',
  tz: 'Europe/Berlin',
  organizerName: 'Maya',
};

const ANSWER_CYCLE: Answer[] = ['yes', 'maybe', 'yes', 'no', 'yes', 'yes', 'no'];

export function generateToken(): string {
  return randomBytes(32).toString('hex');
}

export class ApiClient {
  constructor(private readonly baseUrl: string) {}

  async createEvent(overrides: Partial<EventCreate> = {}): Promise<CreatedEvent> {
    const token = generateToken();
    const body = { ...EVENT_BODY, ...overrides };
    return { ...(await this.sendRequest<EventDetails>('POST', '/events', token, body)), token };
  }

  updateEvent(event: CreatedEvent, changes: EventUpdate): Promise<EventDetails> {
    return this.sendRequest('PATCH', `/events/${event.slug}`, event.token, changes);
  }

  confirmEvent(event: CreatedEvent, confirmedDate = event.startDate): Promise<EventDetails> {
    return this.updateEvent(event, { status: 'confirmed', confirmedDate });
  }

  deleteEvent(event: CreatedEvent): Promise<void> {
    return this.sendRequest('DELETE', `/events/${event.slug}`, event.token);
  }

  /** By default, Sam answers yes to the first date. */
  async createResponse(
    event: Pick<EventDetails, 'slug' | 'startDate'>,
    overrides: Partial<ResponseInput> = {},
  ): Promise<CreatedResponse> {
    const token = generateToken();
    const path = `/events/${event.slug}/responses`;
    const body = { name: 'Sam', answers: { [event.startDate]: 'yes' }, ...overrides };
    return { ...(await this.sendRequest<OwnResponse>('PUT', path, token, body)), token };
  }

  /** Adds `count` responses, named "Guest 1" and so on, that each answer every date. */
  async createResponses(event: EventDetails, count: number): Promise<void> {
    for (let rowIndex = 0; rowIndex < count; rowIndex += 1) {
      const answers = event.dates.map(({ date }, dateIndex) => [
        date,
        ANSWER_CYCLE[(rowIndex * (dateIndex + 2) + dateIndex) % ANSWER_CYCLE.length],
      ]);
      await this.createResponse(event, {
        name: `Guest ${rowIndex + 1}`,
        answers: Object.fromEntries(answers),
      });
    }
  }

  saveAttendance(response: CreatedResponse, values: Partial<AttendanceInput>): Promise<Attendance> {
    const body = { guestCount: 0, dietaryNeeds: [], note: '', ...values };
    return this.sendRequest('PUT', `/responses/${response.id}/attendance`, response.token, body);
  }

  /** `author` is a CreatedResponse, or the CreatedEvent for the organizer. */
  async createOption(
    event: Pick<EventDetails, 'slug'>,
    author: { token: string },
    label = 'Sushi',
  ): Promise<MenuOptionTally> {
    const path = `/events/${event.slug}/menu`;
    const menu = await this.sendRequest<Menu>('POST', path, author.token, { label });
    const option = menu.options.find((candidate) => candidate.label === label);
    assert(option, `the menu has no option with label=${label}`);
    return option;
  }

  setVote(option: MenuOptionTally, voter: CreatedResponse, hasVoted = true): Promise<Menu> {
    return this.sendRequest('POST', `/menu/${option.id}/vote`, voter.token, { hasVoted });
  }

  getEvent(slug: string): Promise<EventDetails> {
    return this.sendRequest('GET', `/events/${slug}`);
  }

  getResults(slug: string): Promise<Results> {
    return this.sendRequest('GET', `/events/${slug}/results`);
  }

  getMenu(slug: string): Promise<Menu> {
    return this.sendRequest('GET', `/events/${slug}/menu`);
  }

  getBookingSummary(event: CreatedEvent): Promise<BookingSummary> {
    return this.sendRequest('GET', `/events/${event.slug}/booking-summary`, event.token);
  }

  private async sendRequest<Reply>(
    method: string,
    path: string,
    token?: string,
    body?: object,
  ): Promise<Reply> {
    const reply = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${path} returned status=${reply.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Reply;
  }
}
