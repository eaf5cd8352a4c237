import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import { API_URL } from './apiUrl';
import { type ApiError, isRefusal } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

// A reverse proxy replies with these statuses when the server behind it is down.
const GATEWAY_STATUSES: FetchBaseQueryError['status'][] = [502, 503, 504];

/** What the base query needs from the store's thunk argument. */
export interface ApiDependencies {
  getRequestToken(endpointName: string, url: string): string | undefined;
}

const sendRequest = fetchBaseQuery({
  baseUrl: API_URL,
  responseHandler: 'content-type',
  fetchFn: fetchWholeReply,
});

/** RTK clones each reply, and on iOS a clone's body never ends if the connection has dropped. */
async function fetchWholeReply(request: RequestInfo): Promise<Response> {
  const reply = await fetch(request);
  const { status, headers } = reply;
  // Status 204 allows no body, not even an empty one.
  return new Response((await reply.text()) || null, { status, headers });
}

export function buildAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (args, api) => {
  const token = (api.extra as ApiDependencies).getRequestToken(api.endpoint, args.url);
  const headers = token ? buildAuthorizationHeader(token) : args.headers;

  // On a device, fetchBaseQuery's own timeout is indistinguishable from an unreachable server.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const result = await sendRequest({ ...args, headers }, { ...api, signal: controller.signal }, {});
  clearTimeout(timer);

  if (result.error) {
    return { error: controller.signal.aborted ? { code: 'timeout' } : convertError(result.error) };
  }
  // The API never replies with HTML, but a Wi-Fi sign-in page does, with status 200.
  if (result.meta?.response?.headers.get('Content-Type')?.startsWith('text/html')) {
    return { error: { code: 'unreachable' } };
  }
  return { data: result.data };
};

function convertError({ status, data }: FetchBaseQueryError): ApiError {
  if (isRefusal(data)) {
    return data;
  }
  const isUnreachable = status === 'FETCH_ERROR' || GATEWAY_STATUSES.includes(status);
  return { code: isUnreachable ? 'unreachable' : 'server_error' };
}

export const baseApi = createApi({
  baseQuery,
  // Cached reads are what the app shows offline.
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});
