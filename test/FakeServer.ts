import type * as Api from '@/services/api/generated';

import { Failure } from './failures';

interface Replies {
  'POST /events': Api.EventDetails;
  'GET /events/*': Api.EventDetails;
  'PATCH /events/*': Api.EventDetails;
  'DELETE /events/*': null;
  'PUT /events/*/responses': Api.OwnResponse;
  'GET /events/*/responses/me': Api.OwnResponse;
  'GET /events/*/results': Api.Results;
  'GET /events/*/menu': Api.Menu;
  'POST /events/*/menu': Api.Menu;
  'GET /events/*/booking-summary': Api.BookingSummary;
  'GET /events/*/calendar.ics': string;
  'DELETE /responses/*': null;
  'GET /responses/*/attendance': Api.Attendance;
  'PUT /responses/*/attendance': Api.Attendance;
  'POST /menu/*/vote': Api.Menu;
  'DELETE /menu/*': null;
  'PUT /devices/*': Api.PushStatus;
  'DELETE /devices/*': null;
  'GET /health': Api.Health;
}

/** A method and a path, with `*` for the slug or ID. */
export type Route = keyof Replies;

interface RecordedRequest {
  route: Route;
  /** The path segment that `*` stands for. */
  id: string | undefined;
  token: string | undefined;
  body: unknown;
}

/** A `fetch` with canned replies. It applies none of the server's rules. */
export class FakeServer {
  isReachable = true;
  readonly requests: RecordedRequest[] = [];
  readonly routesWithoutReply: Route[] = [];
  private readonly replies = new Map<string, unknown>();
  private readonly delays = new Map<Route, Promise<void>>();

  /** Sets the reply to later requests, or only to those with the slug, ID or token `filter`. */
  setReply<Key extends Route>(route: Key, reply: Replies[Key] | Failure, filter = '*') {
    this.replies.set(`${route} ${filter}`, reply);
  }

  /** Delays replies until the returned function is called. Each is chosen when it is requested. */
  delayReplies(route: Route): () => void {
    let resolveDelay: () => void;
    this.delays.set(route, new Promise((resolve) => (resolveDelay = resolve)));
    return () => resolveDelay();
  }

  getRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  getBodies(route: Route): unknown[] {
    return this.getRequests(route).map(({ body }) => body);
  }

  readonly fetch = async (input: RequestInfo | URL): Promise<Response> => {
    const request = input as Request;
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const recordedRequest = await parseRequest(request);
    this.requests.push(recordedRequest);

    const { route, id, token } = recordedRequest;
    const reply = [token, id, '*']
      .map((filter) => this.replies.get(`${route} ${filter}`))
      .find((candidate) => candidate !== undefined);
    if (reply === undefined) {
      this.routesWithoutReply.push(route);
    }
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('Request aborted')));
      Promise.resolve(this.delays.get(route))
        .then(() => buildResponse(reply))
        .then(resolve, reject);
    });
  };
}

async function parseRequest(request: Request): Promise<RecordedRequest> {
  const [, collection, id, ...segments] = new URL(request.url).pathname.split('/');
  const path = id ? [collection, '*', ...segments].join('/') : collection;
  const text = await request.text();
  return {
    route: `${request.method} /${path}` as Route,
    id,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    body: text ? JSON.parse(text) : undefined,
  };
}

async function buildResponse(reply: unknown): Promise<Response> {
  if (reply instanceof Failure) {
    return reply.buildResponse();
  }
  if (typeof reply === 'string') {
    return new Response(reply, { headers: { 'Content-Type': 'text/calendar' } });
  }
  return reply ? Response.json(reply) : new Response(null, { status: 204 });
}
