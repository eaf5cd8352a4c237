import { getInitial } from './avatars';

it.each([
  ['élodie', 'É'],
  ['李', '李'],
  ['🍣 Sam', '🍣'],
  ['(Jo)', 'J'],
  ['', '?'],
])('gives %j the initial %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
