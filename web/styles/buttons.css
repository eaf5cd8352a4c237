.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-small);
  min-height: var(--size-control);
  padding: var(--space-tiny) var(--space-gutter);
  /* Transparent, so that only forced-colours mode draws it. */
  border: 1.5px solid transparent;
  border-radius: var(--radius-full);
  background: var(--color-field);
  font: var(--font-body-strong);
  text-align: center;
}

.button-primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.button-destructive {
  background: var(--color-no-surface);
  color: var(--color-no);
}

.button-compact,
.zone-button,
.results-link {
  min-height: var(--size-compact);
  padding-inline: 14px;
  font: var(--font-label);
}

.zone-button,
.results-link {
  gap: 6px;
  background: var(--color-surface);

  .icon {
    font-size: 1rem;
  }
}

/* A long city name wraps inside the button before the button moves below the brand. */
.zone-button {
  flex: 1 1 9rem;
  max-width: max-content;
}

.icon-button {
  flex: none;
  width: var(--size-compact);
  min-height: var(--size-compact);
  padding: 0;
  font-size: 20px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-small);

  > * {
    flex: 1 1 40%;
    min-width: fit-content;
  }

  > form {
    display: grid;
  }
}

.actions {
  padding-block: var(--space-tiny);
}

.action {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: var(--size-row);
  border-bottom: 1px solid var(--color-border);
  text-align: start;

  .icon {
    font-size: 1.375rem;
  }

  .actions > &:last-child {
    border: 0;
  }
}

.action-destructive {
  color: var(--color-no);
}

a,
button,
summary {
  transition:
    opacity 120ms,
    scale 120ms;

  @media (hover: hover) {
    &:hover {
      opacity: 0.88;
    }
  }

  &:active,
  &[aria-busy] {
    opacity: 0.7;
  }
}

.button:active,
button.option:active {
  scale: 0.98;
}

button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

/* A spinner, while the form's request is pending. */
form[aria-busy] :is(.button-primary, .button-destructive) {
  &::before {
    content: '';
    width: 18px;
    height: 18px;
    border: 2px solid;
    border-right-color: transparent;
    border-radius: 50%;
    animation: spin 700ms linear infinite;
  }

  .icon {
    display: none;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
