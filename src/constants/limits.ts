/** The server enforces these limits. The app repeats them to show an error before it sends. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_PLACE_LENGTH = 120;
export const MAX_NAME_LENGTH = 30;
export const MAX_OPTION_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 140;
export const MAX_DATE_COUNT = 31;
export const MAX_OPTION_COUNT = 20;
export const MAX_GUEST_COUNT = 5;
export const MAX_EXTRA_SEAT_COUNT = 50;
