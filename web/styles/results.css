.recommendation {
  display: flex;
  align-items: center;
  gap: var(--space-medium);
  padding: 14px var(--space-large);
  border-radius: var(--radius-field);
  background: var(--color-primary);
  color: var(--color-on-primary-muted);
  font: var(--font-caption);

  p {
    flex: 1;
  }

  strong {
    display: block;
    color: var(--color-on-primary);
    font: var(--font-heading);
  }

  .icon {
    font-size: 26px;
  }

  .icon-chevron-forward {
    font-size: 1rem;
  }

  .icon-star {
    color: var(--color-star);
  }
}

.results-card {
  /* On a tall screen, the recommendation and the scores are in view together. */
  --grid-max-height: min(85svh, max(36rem, 100svh - 15rem));
}

.results-card > header {
  margin-bottom: var(--space-medium);
}

.grid-hint,
.results-card > .button {
  margin-top: var(--space-medium);
}

#grid:not(:has(thead .event-day:not(:empty))) .event-day-hint {
  display: none;
}

/* A phone shows no scroll bar, so the edge fades for as long as more dates lie beyond it. */
@media (pointer: coarse) {
  .grid {
    animation: fade-edge linear;
    animation-timeline: scroll(self inline);
  }
}

@keyframes fade-edge {
  0%,
  90% {
    mask-image: linear-gradient(to left, transparent -8px, black 36px);
  }
}

/* Draws the outline of a grid: rows and columns of the surface colour over a grey block. */
.grid-skeleton {
  height: var(--grid-max-height);
  border-radius: var(--radius-cell);
  background:
    repeating-linear-gradient(transparent 0 38px, var(--color-surface) 0 42px),
    repeating-linear-gradient(90deg, transparent 0 44px, var(--color-surface) 0 48px),
    var(--color-field);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
