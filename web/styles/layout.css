body {
  --page-gutter: var(--space-medium);
  --card-padding: var(--space-large);
  max-width: 70rem;
  margin-inline: auto;
  padding: 0 var(--page-gutter) 48px;
  /* Safari tints its toolbar with this colour. */
  background: var(--gradient-top-home);

  /* iOS ignores background-attachment: fixed. */
  &::before {
    content: '';
    position: fixed;
    z-index: -1;
    inset: 0;
    height: 100lvh;
    background: var(--gradient-home);
  }
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-small);
  padding-block: var(--page-gutter) var(--space-medium);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: var(--size-compact);
  font: var(--font-subheading);

  img {
    border-radius: 9px;
  }
}

.event-page,
.column {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: var(--space-medium);
}

.event-page > :not(.column) {
  grid-column: 1 / -1;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-large);
}

.card {
  padding: var(--card-padding);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

/* Below the fold on a phone, so the first paint need not wait for them. */
#menu,
#actions {
  content-visibility: auto;
  contain-intrinsic-height: auto 16rem;
}

.card > header h2 {
  font: var(--font-heading);
  letter-spacing: -0.01em;
}

header > .muted {
  margin-top: var(--space-tiny);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 var(--space-small);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-medium);
  padding-block: var(--space-medium);
  color: var(--color-text-muted);
  text-align: center;
}

@media (min-width: 30rem) {
  body {
    --page-gutter: var(--space-gutter);
    --card-padding: var(--space-gutter);
  }
}

@media (min-width: 56rem) {
  .event-page {
    grid-template-columns: minmax(25rem, 43fr) 57fr;
    column-gap: var(--space-gutter);
  }
}

@media not all and (min-width: 56rem) {
  body {
    max-width: 40rem;
  }
}
