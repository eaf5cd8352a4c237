import { computeRevealOffset } from './gridLayout';

// At this width, 4.5 columns of 44 are visible beside the names.
const VIEWPORT_WIDTH = 298;

it.each([
  [0, 0],
  [3, 0],
  [4, 44],
  [10, 308],
])('reveals column %d of 31 at offset %d', (columnIndex, expectedOffset) => {
  expect(computeRevealOffset(VIEWPORT_WIDTH, 31, columnIndex)).toBe(expectedOffset);
});
