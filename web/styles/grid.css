/* Rows are flex containers, because content-visibility does not apply to table rows. */
.grid {
  --name-width: min(5.75rem, 40vw);
  --cell-width: 2.75rem;
  --cell-height: 2.375rem;
  max-height: var(--grid-max-height);
  overflow: auto;
  overscroll-behavior-x: contain;
  scroll-padding-left: var(--name-width);
  scrollbar-color: var(--color-track) transparent;
  scrollbar-width: thin;
  isolation: isolate;
  font: var(--font-label);

  &:has(thead .event-day:not(:empty)) {
    --cell-width: 3.375rem;
  }

  table {
    display: block;
    width: max-content;
    min-width: 100%;
  }

  thead,
  tfoot {
    display: contents;
  }

  tbody {
    display: block;
    margin-bottom: 6px;
    padding-bottom: 6px;
    border-bottom: 1px solid var(--color-border);
  }

  tr {
    display: flex;
    gap: var(--space-tiny);
    padding-block: 2px;
    background: var(--color-surface);
  }

  tbody tr {
    content-visibility: auto;
    contain-intrinsic-height: auto var(--cell-height);
  }

  th,
  td {
    display: flex;
    flex: 1 0 auto;
    align-items: center;
    justify-content: center;
    width: var(--cell-width);
    font: inherit;
  }

  td {
    border-radius: var(--radius-cell);
  }

  thead tr,
  .score-row {
    position: sticky;
    z-index: 2;
    inset-block: -1px;
  }

  tr > :first-child {
    position: sticky;
    z-index: 1;
    left: 0;
    flex: none;
    justify-content: start;
    gap: 6px;
    width: var(--name-width);
    background: var(--color-surface);
    text-align: start;
  }

  /* The text is for screen readers; the symbol replaces it on screen. */
  tbody td {
    min-height: var(--cell-height);
    background: var(--answer-surface);
    color: var(--answer-color);
    font-size: 0;

    &::before {
      font-size: 1.125rem;
    }
  }

  thead a {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    align-self: stretch;
    padding-block: 1.0625rem 6px;
    border-radius: 12px;
    outline-offset: -2px;
    font: 500 0.75rem / 1.15 var(--font-family);

    @media (hover: hover) {
      &:hover:not(.is-selected) {
        background: var(--color-field);
      }
    }

    b {
      font-size: 1.0625rem;
    }

    .icon-star {
      position: absolute;
      top: 0.25rem;
    }
  }

  .event-day:not(:empty) {
    margin-top: 2px;
    padding-inline: 2px;
    font-size: 0.6875rem;

    &::before {
      content: '(';
    }

    &::after {
      content: ')';
    }
  }

  tfoot tr,
  .is-past {
    color: var(--color-text-muted);
  }

  tfoot tr {
    font: var(--font-caption);
  }

  .score-row {
    min-height: var(--cell-height);
    color: var(--color-text);
    font: var(--font-body-strong);
  }

  .is-selected {
    background: var(--color-primary);
    color: var(--color-on-primary);

    &:focus-visible {
      outline-color: currentColor;
      outline-offset: -4px;
    }

    .icon-star {
      color: var(--color-star);
    }
  }

  @media (min-width: 30rem) {
    --name-width: 8.5rem;

    &.has-long-names {
      --name-width: 10rem;
    }
  }

  @media not all and (min-width: 30rem) {
    &.has-long-names .avatar {
      display: none;
    }
  }
}
