/* Avatars, badges, chips and notices. */
.avatar,
.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
}

.avatar {
  width: 26px;
  height: 26px;
  color: var(--color-avatar-text);
  font: 700 12px / 1 var(--font-family);
}

.avatar-stack {
  display: flex;
  flex: none;

  .avatar {
    margin-left: -5px;
    box-shadow: 0 0 0 2px var(--color-surface);
  }
}

.icon-badge {
  width: var(--size-compact);
  height: var(--size-compact);
  background: var(--color-field);
  color: var(--color-text);
  font-size: 20px;
}

.chip {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  padding: 5px var(--space-medium);
  border-radius: var(--radius-field);
  background: var(--answer-surface);
  color: var(--answer-color);
  font: var(--font-caption-strong);
}

.icon-text,
.notice {
  display: flex;
  gap: var(--space-small);

  > .icon {
    font-size: 1.25em;
  }
}

.notice {
  gap: var(--space-medium);
  padding: 14px var(--space-large);
  border-radius: var(--radius-field);
  background: var(--color-field);
  font: var(--font-detail);

  strong {
    display: block;
    margin-bottom: 2px;
  }
}

.chip-warning,
.notice-warning {
  background: var(--color-maybe-surface);
  color: var(--color-maybe);
}

.notice-error {
  background: var(--color-no-surface);
  color: var(--color-no);
  font: var(--font-label);
}
