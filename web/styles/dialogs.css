/* A bottom sheet on a phone, and a centred dialog on a wider screen. */
.sheet {
  width: 100%;
  max-width: none;
  max-height: 92dvh;
  margin: auto auto 0;
  overscroll-behavior: contain;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--color-surface);
  color: inherit;
  animation: slide-up 200ms ease-out;

  &::backdrop {
    background: var(--color-backdrop);
  }

  header > :first-child {
    padding-right: var(--size-compact);
  }

  @media (min-width: 30rem) {
    max-width: 27rem;
    margin: auto;
    border-radius: var(--radius-card);
  }
}

.sheet-close {
  position: absolute;
  top: var(--space-large);
  right: var(--space-large);
}

.dialog-page {
  max-width: 27rem;
  margin: var(--space-medium) auto;
  padding: 0;

  /* A page of its own does not load the script. */
  [data-copy] {
    display: none;
  }
}

.dialog-content {
  padding: var(--space-section) var(--space-gutter) var(--space-gutter);

  header > :first-child {
    font: var(--font-title);
    letter-spacing: -0.0125em;
  }

  header > .muted {
    margin-top: 10px;
    font: var(--font-body);
  }
}

.qr-code {
  align-self: center;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-field);
  background: var(--color-qr-code-surface);
}

.link-field {
  display: flex;
  align-items: center;
  padding-right: var(--space-tiny);
  border-radius: var(--radius-field);
  background: var(--color-field);

  .text-input {
    text-overflow: ellipsis;
  }

  .button {
    flex: none;
    background: var(--color-surface);
  }
}

.answer-group {
  ul {
    display: flex;
    flex-wrap: wrap;
    gap: var(--space-small) var(--space-large);
    margin-top: 10px;
  }

  li {
    display: flex;
    align-items: center;
    gap: 6px;
    font: var(--font-label);
  }
}

@keyframes slide-up {
  from {
    opacity: 0;
    translate: 0 32px;
  }
}
