/* The home page and the error pages. */
.message-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-large);
  min-height: 70vh;
  text-align: center;

  > h1 {
    max-width: min(34rem, 100%);
    font: 700 clamp(1.875rem, 5vw, 2.75rem) / 1.15 var(--font-family);
    letter-spacing: -0.02em;
    text-wrap: balance;
  }

  > p {
    max-width: 28rem;
    padding-inline: var(--space-large);
    color: var(--color-text-muted-on-gradient);
    line-height: 1.45;
    text-wrap: balance;
  }

  > .button {
    margin-top: var(--space-small);
    padding-inline: 40px;
  }

  > .icon-badge {
    width: 96px;
    height: 96px;
    margin-bottom: var(--space-small);
    background: var(--color-surface);
    box-shadow: var(--shadow-card);
    font-size: 40px;
  }
}

.cover-fan {
  display: grid;
  margin-block: var(--space-section) var(--space-large);

  .cover {
    --cover-width: min(42vw, 170px);
    grid-area: 1 / 1;
    width: var(--cover-width);
    height: calc(1.18 * var(--cover-width));
    border: 4px solid var(--color-on-cover);
    border-radius: var(--radius-card);
    box-shadow: var(--shadow-floating);
  }

  :nth-child(1) {
    transform: translate(-54%, 8%) rotate(-12deg) scale(0.84);
  }

  :nth-child(2) {
    transform: translate(54%, 8%) rotate(12deg) scale(0.84);
  }

  :nth-child(3) {
    z-index: 1;
  }
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: var(--space-medium);
  width: 100%;
  margin-block: var(--space-section) var(--space-small);
  text-align: start;

  li {
    display: grid;
    grid-template: auto 1fr / auto 1fr;
    gap: 2px 14px;
  }

  .icon-badge {
    grid-row: span 2;
  }
}

/* The event was removed while its page was open. */
.site-header:has(+ .message-page) .zone-button {
  display: none;
}
