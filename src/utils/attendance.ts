import type { DietaryNeed, DietaryTotal, HeadCount } from '@/services/api/generated';

import { formatCount, joinParts } from './text';

export const DIETARY_NEED_LABELS: Record<DietaryNeed, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  gluten_free: 'Gluten-free',
  dairy_free: 'Dairy-free',
  halal: 'Halal',
  kosher: 'Kosher',
  nut_allergy: 'Nut allergy',
  shellfish_allergy: 'Shellfish allergy',
};

export const DIETARY_NEEDS = Object.keys(DIETARY_NEED_LABELS) as DietaryNeed[];

export function isAllergy(need: DietaryNeed): boolean {
  return need.endsWith('_allergy');
}

/** `2 vegetarian` */
export function formatDietaryTotal({ need, count }: DietaryTotal): string {
  return `${count} ${DIETARY_NEED_LABELS[need].toLowerCase()}`;
}

/** `Table for 9` */
export function formatTableSize({ total }: HeadCount): string {
  return total === 0 ? 'Nobody is coming yet' : `Table for ${total}`;
}

/** `7 yes, 2 guests, 1 maybe` */
export function formatHeadCount(headCount: HeadCount): string {
  const { attendingCount, guestCount, extraSeatCount, maybeCount } = headCount;
  return joinParts(
    [
      `${attendingCount} yes`,
      guestCount > 0 && formatCount(guestCount, 'guest'),
      extraSeatCount > 0 && formatCount(extraSeatCount, 'extra seat'),
      maybeCount > 0 && `${maybeCount} maybe`,
    ],
    ', ',
  );
}
