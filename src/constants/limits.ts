// Generated from server/supperday/product_limits.py by `npm run generate:api`.
export const MAX_TITLE_LENGTH = 60;
export const MAX_PLACE_LENGTH = 120;
export const MAX_NAME_LENGTH = 30;
export const MAX_OPTION_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 140;
export const MAX_DATE_COUNT = 31;
export const MAX_RESPONSE_COUNT = 100;
export const MAX_OPTION_COUNT = 20;
export const MAX_EXTRA_SEAT_COUNT = 50;
export const MAX_GUEST_COUNT = 5;
