:root {
  --font-family: 'Figtree Variable', system-ui, sans-serif;
  --focus-ring: 2px solid var(--color-text);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  /* Keeps a focused control clear of the notifications and the pinned Submit bar. */
  scroll-padding-block: 76px 96px;
}

*,
::before,
::after {
  box-sizing: border-box;
}

* {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

body {
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.0125em;
}

h2 {
  font: var(--font-subheading);
}

strong,
b {
  font-weight: 700;
}

ul,
ol {
  list-style: none;
}

a,
button,
input,
select,
textarea {
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

a,
button,
label,
summary {
  touch-action: manipulation;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: var(--focus-ring);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: none;
}

.muted {
  color: var(--color-text-muted);
  font: var(--font-detail);
}

.caption {
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.text-link {
  text-decoration: underline;
  text-decoration-color: var(--color-track);
  text-underline-offset: 3px;

  &:hover {
    color: var(--color-text);
  }
}

.event-day {
  display: block;
}

.cover {
  display: block;
  object-fit: cover;
}

@media (prefers-reduced-motion: reduce) {
  /* The grid's animation follows its scroll position and moves nothing. */
  :not(.grid),
  ::before,
  ::after,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
