import type { Animated } from 'react-native';

export const CELL_GAP = 4;
export const ROW_HEIGHT = 40;
/** Fewer rows leave no room for a pull, so the whole screen scrolls and refreshes instead. */
export const MIN_SCROLLING_ROW_COUNT = 5;

const MIN_COLUMN_WIDTH = 44;
const MAX_COLUMN_WIDTH = 88;
const MIN_NAME_WIDTH = 100;

export interface GridLayout {
  nameWidth: number;
  /** The width of all date columns together. */
  columnsWidth: number;
  /** The translation of the date columns: the horizontal scroll offset, negated. */
  columnOffset: Animated.AnimatedMultiplication<number>;
}

/** Few dates stretch to fill `viewportWidth`. Many overflow it, and scroll. */
export function computeColumnWidths(
  viewportWidth: number,
  dateCount: number,
): Pick<GridLayout, 'nameWidth' | 'columnsWidth'> {
  const availableWidth = Math.max(viewportWidth - MIN_NAME_WIDTH, MIN_COLUMN_WIDTH);
  const fittingCount = availableWidth / MIN_COLUMN_WIDTH;
  if (dateCount > fittingCount) {
    // The last visible column is cut in half, which shows that the grid scrolls.
    const visibleCount = Math.round(fittingCount) - 0.5;
    return { nameWidth: MIN_NAME_WIDTH, columnsWidth: (availableWidth / visibleCount) * dateCount };
  }
  const columnsWidth = Math.min(availableWidth, MAX_COLUMN_WIDTH * dateCount);
  return { nameWidth: viewportWidth - columnsWidth, columnsWidth };
}

/** The smallest scroll offset, in whole columns, at which the column at `columnIndex` is in view. */
export function computeRevealOffset(
  viewportWidth: number,
  dateCount: number,
  columnIndex: number,
): number {
  const { nameWidth, columnsWidth } = computeColumnWidths(viewportWidth, dateCount);
  const columnWidth = columnsWidth / dateCount;
  const overflowWidth = nameWidth + (columnIndex + 1) * columnWidth - viewportWidth;
  return Math.max(Math.ceil(Math.round(overflowWidth) / columnWidth), 0) * columnWidth;
}
