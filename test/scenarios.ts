/** Puts the fake server and the device's storage in a known state. */
import type { EventDetails, Menu, OwnResponse, Results } from '@/services/api/generated';
import { addEntry } from '@/store/slices/entriesSlice';
import { type Settings, updateSettings } from '@/store/slices/settingsSlice';
import { createAppStore } from '@/store/store';
import { saveTokens } from '@/store/thunks/credentials';

import { pressButton, pressControl } from './actions';
import * as factories from './factories';
import type { Failure } from './failures';
import { device, server, socket } from './fakes';
import { renderApp, runAction } from './renderApp';

/** How the event differs from the factories' defaults. */
export interface EventState {
  event?: Partial<EventDetails>;
  results?: Partial<Results>;
  menu?: Menu;
  ownResponse?: Partial<OwnResponse>;
}

/** A participant has answered as Sam. */
export type Role = 'organizer' | 'participant' | 'answeredOrganizer';

export function serveEvent(state: EventState = {}, revision = 1) {
  const event = factories.buildEvent({ revision, ...state.event });
  server.setReply('GET /events/*', event, event.slug);
  server.setReply('GET /events/*/results', factories.buildResults({ revision, ...state.results }));
  server.setReply('GET /events/*/menu', state.menu ?? factories.buildMenu());
  server.setReply('GET /events/*/responses/me', factories.buildOwnResponse(state.ownResponse));
  server.setReply('GET /events/*/booking-summary', factories.buildBookingSummary());
  server.setReply('GET /responses/*/attendance', factories.buildAttendance());
  return event;
}

export function failEventReads(failure: Failure) {
  server.setReply('GET /events/*', failure, factories.SLUG);
  server.setReply('GET /events/*/results', failure);
  server.setReply('GET /events/*/menu', failure);
  server.setReply('GET /events/*/responses/me', failure);
}

/** Makes the next PATCH, and the reads after it, return the event with `fields`. */
export function acceptEventUpdate(fields: Partial<EventDetails>) {
  server.setReply('PATCH /events/*', serveEvent({ event: fields }, 2));
}

export function emitResultsChange(revision = 2) {
  return runAction(() =>
    socket.deliverMessage('results:changed', { slug: factories.SLUG, revision }),
  );
}

export function emitMenuChange(menu: Menu) {
  return runAction(() => socket.deliverMessage('menu:changed', { slug: factories.SLUG, ...menu }));
}

/** Changes the event as another device would, and tells the app over the socket. */
export async function publishEvent(state: EventState, revision = 2) {
  serveEvent(state, revision);
  await emitResultsChange(revision);
}

/** Stores what an earlier launch would have left for `role`, without cached reads. */
export async function storeRole(role: Role, slug = factories.SLUG) {
  const { dispatch } = await createAppStore(device);
  const editToken = role === 'organizer' ? undefined : factories.EDIT_TOKEN;
  const organizerToken = role === 'participant' ? undefined : factories.ORGANIZER_TOKEN;
  await dispatch(saveTokens(slug, { editToken, organizerToken }));
  dispatch(addEntry({ slug, responseId: editToken ? 'sam' : null }));
}

export async function storeSettings(settings: Partial<Settings>) {
  (await createAppStore(device)).dispatch(updateSettings(settings));
}

/** Opens the section of Home that lists the event. */
export async function openHome(role: Role, state?: EventState) {
  serveEvent(state);
  await storeRole(role);
  await renderApp();
  if (state?.event?.isPast) {
    await pressControl('tab', /^Past/);
  }
}

export async function openEvent(role: Role, state?: EventState) {
  await openHome(role, state);
  await pressButton(/Harbour Grill/);
}

/** Opens Respond as someone who has the share link and has not answered. */
export async function openShareLink(state?: EventState) {
  serveEvent(state);
  await renderApp(factories.SHARE_URL);
}

export async function openResults(role: Role, state?: EventState) {
  await openEvent(role, state);
  await pressButton(/^Results/);
}

export async function openMenu(role: Role, state?: EventState) {
  await openEvent(role, state);
  await pressButton(/^Menu/);
}

export async function openSettings() {
  await renderApp();
  await pressControl('tab', 'Settings');
}
