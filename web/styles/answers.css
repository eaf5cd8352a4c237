/* An answer is always a colour and a symbol. */
.yes {
  --icon: var(--icon-checkmark);
  --answer-color: var(--color-yes);
  --answer-surface: var(--color-yes-surface);
}

.maybe {
  --icon: var(--icon-question);
  --answer-color: var(--color-maybe);
  --answer-surface: var(--color-maybe-surface);
}

.no {
  --icon: var(--icon-close);
  --answer-color: var(--color-no);
  --answer-surface: var(--color-no-surface);
}

.unanswered {
  --icon: var(--icon-dash);
  --answer-color: var(--color-text-muted);
  --answer-surface: var(--color-field);
}

.answers-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 var(--space-small);
}

.set-all {
  display: flex;
  flex: 100%;
  flex-wrap: wrap;
  align-items: center;
  color: var(--color-text-muted);
  font: var(--font-detail);

  span {
    margin-right: auto;
  }

  button {
    min-width: var(--size-compact);
    min-height: var(--size-compact);
    padding-inline: 10px;
    /* The border extends the target beyond the visible pill. */
    border: solid transparent;
    border-width: 7px 0 7px 4px;
    border-radius: 19px 15px 15px 19px / 22px;
    background: var(--color-field) padding-box;
    color: var(--color-text);
    font: var(--font-caption-strong);
  }
}

.answer-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-tiny);
  padding-block: var(--space-small);

  /* Later rows are below the fold, so the first paint need not wait for them. */
  &:nth-child(n + 10) {
    content-visibility: auto;
    contain-intrinsic-height: auto 48px;
  }

  & + & {
    border-top: 1px solid var(--color-field);
  }

  > :first-child {
    flex: 1 0 5.75rem;
  }

  .icon-star {
    font-size: 0.75rem;
  }
}

.answer-day {
  font: var(--font-body-strong);
}

.answer-toggle {
  display: flex;
  flex: 100 0 9.5rem;
  max-width: min(11.5rem, 100%);
  padding: 2px;
  border-radius: var(--radius-full);
  background: var(--color-field);
  color: var(--color-text-muted);
  font: 700 0.75rem / 1.2 var(--font-family);

  > label {
    flex: 1;
    flex-direction: column;

    &::before {
      font-size: 1.125rem;
    }

    &:has(:checked) {
      background: var(--answer-surface);
      color: var(--answer-color);
    }

    @media (hover: hover) {
      &:has(:enabled:hover) {
        color: var(--answer-color);
      }
    }

    input {
      outline-offset: 0;
    }

    :checked {
      border: 1.5px solid;
    }
  }

  .clear-answer {
    display: none;
    width: var(--size-compact);
    text-decoration: underline;
  }

  &:has(:checked:enabled) .clear-answer {
    display: flex;
  }

  &:has(.clear-answer) {
    flex-basis: 12rem;
    max-width: min(13.5rem, 100%);
  }
}
