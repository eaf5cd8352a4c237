.field {
  > label,
  > legend {
    display: block;
    margin-bottom: var(--space-small);
    font: var(--font-label);
  }

  .notice,
  > .caption {
    margin-top: var(--space-small);
  }
}

.text-input {
  display: block;
  width: 100%;
  min-height: var(--size-control);
  padding: 14px var(--space-large);
  border: 1.5px solid transparent;
  border-radius: var(--radius-field);
  background: var(--color-field);
  resize: none;
  appearance: none;

  &::placeholder {
    color: var(--color-text-muted);
    opacity: 1;
  }

  &:focus-visible {
    outline-offset: -2px;
  }

  &[aria-invalid] {
    border-color: var(--color-no);
    outline-color: var(--color-no);
  }
}

.select {
  position: relative;

  .icon {
    position: absolute;
    top: calc(50% - 0.5em);
    right: var(--space-large);
    pointer-events: none;
  }
}

.field-error:not(:empty) {
  margin-top: 6px;
  color: var(--color-no);
  font: var(--font-label);
}

/* A label drawn as the control. Its invisible input covers it and takes every press. */
.choice,
.answer-toggle label {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: var(--size-compact);
  border-radius: var(--radius-full);
  transition:
    background 120ms,
    scale 120ms;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
  }

  input:enabled {
    cursor: pointer;
  }

  &:has(:enabled:active) {
    scale: 0.94;
  }
}

.choice {
  background: var(--color-field);
  font: var(--font-label);

  &:has(:checked) {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }

  :checked {
    border: 1.5px solid transparent;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-small);

  .choice {
    padding-inline: var(--space-large);
  }
}

.segments {
  display: flex;
  border-radius: var(--radius-full);
  background: var(--color-field);

  .choice {
    flex: 1;
  }
}

.disclosure {
  border-top: 1px solid var(--color-border);

  summary {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: var(--size-row);
    font-size: 1.125rem;

    &::-webkit-details-marker {
      display: none;
    }

    &::after {
      --icon: var(--icon-chevron-down);
      transition: rotate 160ms;
    }

    > :last-child {
      display: flex;
      flex: 1;
      flex-wrap: wrap;
      align-items: baseline;
      gap: 0 var(--space-small);
      font: var(--font-label);
    }
  }

  small {
    color: var(--color-text-muted);
    font: var(--font-caption);
  }

  &[open] summary::after {
    rotate: 180deg;
  }

  > .stack {
    padding-bottom: var(--space-large);
  }
}
