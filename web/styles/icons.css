/* An icon is a mask, so it takes the size and colour of its text. */
.icon,
.yes::before,
.maybe::before,
.no::before,
.unanswered::before,
.disclosure summary::after,
button.option::before {
  content: '';
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  background: currentColor;
  mask-size: 100%;
  vertical-align: -0.125em;
  forced-color-adjust: preserve-parent-color;
  print-color-adjust: exact;
}

/* An answer is always a colour and a symbol. */
.yes {
  --answer-color: var(--color-yes);
  --answer-surface: var(--color-yes-surface);

  &::before {
    mask-image: url('ionicons:checkmark');
  }
}

.maybe {
  --answer-color: var(--color-maybe);
  --answer-surface: var(--color-maybe-surface);

  &::before {
    mask-image: url('ionicons:help');
  }
}

.no {
  --answer-color: var(--color-no);
  --answer-surface: var(--color-no-surface);

  &::before {
    mask-image: url('ionicons:close');
  }
}

.unanswered {
  --answer-color: var(--color-text-muted);
  --answer-surface: var(--color-field);

  &::before {
    mask-image: url('ionicons:remove');
  }
}

.icon-add {
  mask-image: url('ionicons:add');
}

.icon-alert {
  mask-image: url('ionicons:alert-circle-outline');
}

.icon-calendar {
  mask-image: url('ionicons:calendar-clear-outline');
}

.icon-chevron-down,
.disclosure summary::after {
  mask-image: url('ionicons:chevron-down');
}

.icon-chevron-forward {
  mask-image: url('ionicons:chevron-forward');
}

.icon-close {
  mask-image: url('ionicons:close');
}

.icon-exit {
  mask-image: url('ionicons:log-out-outline');
}

.icon-globe {
  mask-image: url('ionicons:globe-outline');
}

.icon-grid {
  mask-image: url('ionicons:grid-outline');
}

.icon-leaf {
  mask-image: url('ionicons:leaf-outline');
}

.icon-location {
  mask-image: url('ionicons:location-outline');
}

.icon-lock {
  mask-image: url('ionicons:lock-closed-outline');
}

.icon-offline {
  mask-image: url('ionicons:cloud-offline-outline');
}

.icon-people {
  mask-image: url('ionicons:people-outline');
}

.icon-phone {
  mask-image: url('ionicons:phone-portrait-outline');
}

.icon-qr-code {
  mask-image: url('ionicons:qr-code-outline');
}

.icon-restaurant {
  mask-image: url('ionicons:restaurant-outline');
}

.icon-search {
  mask-image: url('ionicons:search-outline');
}

.icon-share {
  mask-image: url('ionicons:paper-plane-outline');
}

.icon-star {
  mask-image: url('ionicons:star');
}

.icon-time {
  mask-image: url('ionicons:time-outline');
}

.icon-trash {
  mask-image: url('ionicons:trash-outline');
}

.icon-warning {
  mask-image: url('ionicons:warning-outline');
}
