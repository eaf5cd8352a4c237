body:has(> .is-confirmed) {
  background: var(--gradient-top-ticket);

  &::before {
    background: var(--gradient-ticket);
  }

  .brand {
    color: var(--color-on-cover);
  }
}

.ticket-heading {
  padding-inline: var(--space-tiny);
  color: var(--color-on-cover);
  font: var(--font-display);
  letter-spacing: -0.017em;
}

.ticket {
  display: grid;
  grid-template-columns: 100%;
  gap: var(--space-medium);
  padding-top: 0;

  > header {
    position: relative;
    display: flex;
    align-items: end;
    min-height: 280px;
    margin-inline: calc(-1 * var(--card-padding));
    overflow: hidden;
    border-radius: var(--radius-card);
    box-shadow: var(--shadow-floating);
    color: var(--color-on-cover);
    font: var(--font-detail);

    > div {
      position: relative;
      flex: 1;
      padding: 88px var(--space-gutter) var(--space-gutter);
      background: linear-gradient(var(--color-cover-scrim-clear), var(--color-cover-scrim) 116px);
    }
  }

  .cover {
    position: absolute;
    width: 100%;
    height: 100%;
  }

  h1 {
    margin-block: var(--space-tiny) 2px;
    font: var(--font-subheading);
    letter-spacing: 0;
  }
}

.ticket-date {
  font: var(--font-display);
  letter-spacing: -0.017em;
}

.ticket-row {
  display: flex;
  align-items: center;
  gap: var(--space-medium);
  padding-block: 7px;

  > :nth-child(2) {
    flex: 1;
  }

  strong,
  .caption {
    display: block;
  }
}

.calendar-links {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-small);

  .button {
    flex: 1 1 40%;
    min-width: fit-content;
  }

  .button-primary {
    flex-basis: 100%;
  }

  .icon {
    font-size: 1.25rem;
  }
}

.rsvp-button {
  gap: var(--space-tiny);
  padding-inline: 10px;

  &::before {
    font-size: 1.125rem;
  }

  &[aria-pressed='true'] {
    border-color: currentColor;
    background: var(--answer-surface);
    color: var(--answer-color);
  }
}
