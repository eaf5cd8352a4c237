/** When the grid first appears, scrolls it sideways to the recommended or confirmed date. */
import { addUpdateListener } from './morph';

let hasShownGrid = false;

export function setUpGridScroll(): void {
  addUpdateListener(() => {
    const grid = document.querySelector('.grid');
    if (grid && !hasShownGrid) {
      hasShownGrid = true;
      scrollToSelectedColumn(grid);
    }
  });
}

/** `scrollIntoView` would scroll the page too. */
function scrollToSelectedColumn(grid: Element): void {
  const columnRight = grid.querySelector('.is-selected')?.getBoundingClientRect().right ?? 0;
  const { right, width } = grid.getBoundingClientRect();
  if (columnRight > right) {
    // The extra quarter shows the dates that follow.
    grid.scrollLeft += columnRight - right + width / 4;
  }
}
