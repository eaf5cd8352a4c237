import { getElement } from './dom';

export const eventSlug = getElement('#page').dataset.slug ?? '';
export const eventPath = `/e/${eventSlug}`;

/** The organizer can change the zone, so a fetched `root` takes precedence over the open page. */
export function getEventZone(root: Document = document): string {
  const page = root.querySelector<HTMLElement>('#page') ?? getElement('#page');
  return page.dataset.zone ?? '';
}

/** Returns whether "This event was removed" or "Event not found" has replaced the event. */
export function isEventMissing(): boolean {
  return !getElement('#page').dataset.slug;
}
