/** Every test starts on Tuesday 1 June 2027, at 12:00 in Berlin. */
export const NOW = new Date('2027-06-01T10:00:00Z');
