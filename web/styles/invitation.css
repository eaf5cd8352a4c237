.invitation {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-large);
  padding-top: 0;
  overflow: clip;

  > .cover {
    width: calc(100% + 2 * var(--card-padding));
    height: auto;
    aspect-ratio: 3;
    margin-inline: calc(-1 * var(--card-padding));
    object-position: 50% 42%;
  }

  header .chip {
    margin-top: 10px;
  }
}

.results-link {
  position: absolute;
  top: var(--space-medium);
  right: var(--space-medium);
  box-shadow: var(--shadow-card);
}

#answer-form > .disclosure {
  margin-block: calc(-1 * var(--space-large));
}

#closed-answers:not([open]) {
  margin-bottom: calc(var(--space-tiny) - var(--card-padding));
}

.submit-bar {
  position: sticky;
  /* At fractional zoom levels, 0 leaves a gap through which the rows show. */
  bottom: -1px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-tiny) var(--space-gutter);
  margin: 0 calc(-1 * var(--card-padding)) calc(-1 * var(--card-padding));
  padding: var(--space-medium) var(--card-padding) var(--space-large);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);

  p {
    flex: none;
    color: var(--color-text-muted);
    font: var(--font-detail);
  }

  strong {
    display: block;
    color: var(--color-text);
    font: var(--font-body-strong);
    font-variant-numeric: tabular-nums;
  }

  .button {
    flex: auto;
    padding-inline: var(--space-small);
  }
}
