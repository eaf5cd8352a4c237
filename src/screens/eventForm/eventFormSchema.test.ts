import { buildEvent } from '@test/factories';

import { createEventFormSchema, type EventFormValues, getFormValues } from './eventFormSchema';

function getInvalidFields(values: Partial<EventFormValues>, savedStartDate = '') {
  const schema = createEventFormSchema(savedStartDate);
  const { error } = schema.safeParse({ ...getFormValues(buildEvent()), ...values });
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

it.each([
  ['title', 'a'.repeat(60), 'a'.repeat(61)],
  ['place', 'a'.repeat(120), 'a'.repeat(121)],
  ['organizerName', '🍣'.repeat(30), '🍣'.repeat(31)],
  ['startDate', '2027-06-01', '2027-05-31'],
  ['endDate', '2027-07-10', '2027-07-11'],
  ['replyByDate', '2027-06-12', '2027-06-13'],
])('accepts %s up to its limit and no further', (field, lastValidValue, firstInvalidValue) => {
  expect(getInvalidFields({ [field]: lastValidValue })).toEqual([]);
  expect(getInvalidFields({ [field]: firstInvalidValue })).toEqual([field]);
});

it('accepts an unchanged start date in the past', () => {
  expect(getInvalidFields({ startDate: '2027-05-30' }, '2027-05-30')).toEqual([]);
});
