.live-chip {
  background: var(--color-yes-surface);
  color: var(--color-yes);
  visibility: hidden;

  &::before {
    content: '';
    width: 7px;
    height: 7px;
    border-radius: 50%;
    background: currentColor;
  }

  .is-live & {
    visibility: visible;
  }
}

.options {
  display: grid;
  gap: var(--space-small);

  li {
    display: flex;
    align-items: center;
    gap: var(--space-small);

    > :first-child {
      flex: 1;
    }
  }
}

.option {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: var(--size-row);
  padding: var(--space-small) 14px;
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--color-field);
  fill: var(--color-vote-bar);
  text-align: start;
  isolation: isolate;

  &::before {
    --icon: var(--icon-unchecked);
    font-size: 1.375rem;
  }

  svg {
    position: absolute;
    z-index: -1;
    inset: 0;
    width: 100%;
    height: 100%;
  }

  rect {
    transition: width 240ms ease-out;
  }

  /* While a vote is pending, the option already shows the state that was asked for. */
  form:not([aria-busy]) > &[aria-pressed='true'],
  [data-pending-value='true'] > & {
    background: var(--color-primary-track);
    color: var(--color-on-primary);
    fill: var(--color-primary);

    &::before {
      --icon: var(--icon-checked);
    }
  }
}

.option-text {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px var(--space-small);
}

.option-label {
  flex: auto;
  font-weight: 600;
}

.option-votes {
  font: var(--font-caption-strong);
}

.option-entry {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-small);

  .text-input {
    padding-right: 4.5rem;
    border-radius: var(--radius-full);
  }

  .caption {
    position: absolute;
    right: calc(var(--size-control) + var(--space-section));
    pointer-events: none;
  }

  .button {
    width: var(--size-control);
    height: var(--size-control);
    font-size: 26px;
  }
}
