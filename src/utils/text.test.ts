import { nameSchema } from './text';

it.each(['🍣'.repeat(30), 'W'.repeat(30), '李', 'Jo', '👩‍👩‍👧', '{{7*7}}'])(
  'accepts the name %s as typed',
  (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  },
);

it.each([
  ['🍣'.repeat(31), 'Up to 30 characters'],
  [' \n\u00a0', 'Enter your name'],
])('refuses the name %j with "%s"', (name, message) => {
  expect(nameSchema.safeParse(name).error?.issues).toMatchObject([{ message }]);
});

it.each([
  [' Ana \r\n  María ', 'Ana María'],
  ['e\u0301'.repeat(30), 'é'.repeat(30)],
])('normalises %j before it counts the length', (name, expected) => {
  expect(nameSchema.parse(name)).toBe(expected);
});
