/* At the top of the screen, where they cover neither the pinned Submit bar nor a sheet. */
.notifications {
  position: fixed;
  z-index: 1;
  inset: var(--space-medium) var(--space-medium) auto;
  display: grid;
  gap: var(--space-small);
  max-width: 27rem;
  margin-inline: auto;
  font: var(--font-label);

  > * {
    display: flex;
    align-items: center;
    min-height: var(--size-compact);
    border-radius: var(--radius-field);
    box-shadow: var(--shadow-floating);
    animation: slide-down 200ms ease-out;
  }
}

.offline-bar {
  gap: 10px;
  padding-inline: var(--space-large);
  background: var(--color-maybe-surface);
  color: var(--color-maybe);

  .icon {
    font-size: 1.125rem;
  }
}

.snackbar {
  --focus-ring: 2px solid currentColor;
  padding: var(--space-tiny) var(--space-tiny) var(--space-tiny) var(--space-large);
  background: var(--color-primary);
  color: var(--color-on-primary);

  &[data-kind='success'] {
    background: var(--color-yes-surface);
    color: var(--color-yes);
  }

  &[data-kind='error'] {
    background: var(--color-no-surface);
    color: var(--color-no);
  }

  p {
    flex: 1;
    padding-block: var(--space-small);
    overflow-wrap: anywhere;
  }
}

.snackbar-action,
.snackbar-dismiss {
  display: grid;
  place-items: center;
  min-width: var(--size-compact);
  min-height: var(--size-compact);
  border-radius: 12px;
  outline-offset: -2px;
}

.snackbar-action {
  padding-inline: var(--space-small);
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.snackbar-dismiss {
  font-size: 20px;
}

@keyframes slide-down {
  from {
    opacity: 0;
    translate: 0 -16px;
  }
}
