import type { RootState } from '@/store/rootReducer';
import { selectEvent, selectIsOrganizer } from '@/store/selectors';

export type HomeSection = 'upcoming' | 'past';

/** Returns the slugs that this device created or answered, the nearest date first. */
export function selectSectionSlugs(state: RootState, section: HomeSection): string[] {
  const slugs = Object.values(state.entries)
    .filter(({ slug, responseId }) => responseId !== null || selectIsOrganizer(state, slug))
    .map(({ slug }) => slug)
    .filter((slug) => selectSection(state, slug) === section)
    .sort((first, second) =>
      selectSortKey(state, first).localeCompare(selectSortKey(state, second)),
    );
  return section === 'past' ? slugs.reverse() : slugs;
}

function selectSection(state: RootState, slug: string): HomeSection {
  return selectEvent(state, slug)?.isPast ? 'past' : 'upcoming';
}

function selectSortKey(state: RootState, slug: string): string {
  const event = selectEvent(state, slug);
  return `${event?.confirmedDate ?? event?.startDate ?? ''} ${slug}`;
}
