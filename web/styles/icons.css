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
  mask: var(--icon) center / contain no-repeat;
  vertical-align: -0.125em;
  forced-color-adjust: preserve-parent-color;
  print-color-adjust: exact;
}

/* An answer is always a colour and a symbol. */
.yes {
  --icon: url('ionicons:checkmark');
  --answer-color: var(--color-yes);
  --answer-surface: var(--color-yes-surface);
}

.maybe {
  --icon: url('ionicons:help');
  --answer-color: var(--color-maybe);
  --answer-surface: var(--color-maybe-surface);
}

.no {
  --icon: url('ionicons:close');
  --answer-color: var(--color-no);
  --answer-surface: var(--color-no-surface);
}

.unanswered {
  --icon: url('ionicons:remove');
  --answer-color: var(--color-text-muted);
  --answer-surface: var(--color-field);
}

.icon-add {
  --icon: url('ionicons:add');
}

.icon-alert {
  --icon: url('ionicons:alert-circle-outline');
}

.icon-calendar {
  --icon: url('ionicons:calendar-clear-outline');
}

.icon-chevron-down,
.disclosure summary::after {
  --icon: url('ionicons:chevron-down');
}

.icon-chevron-forward {
  --icon: url('ionicons:chevron-forward');
}

.icon-close {
  --icon: url('ionicons:close');
}

.icon-exit {
  --icon: url('ionicons:log-out-outline');
}

.icon-globe {
  --icon: url('ionicons:globe-outline');
}

.icon-grid {
  --icon: url('ionicons:grid-outline');
}

.icon-leaf {
  --icon: url('ionicons:leaf-outline');
}

.icon-location {
  --icon: url('ionicons:location-outline');
}

.icon-lock {
  --icon: url('ionicons:lock-closed-outline');
}

.icon-offline {
  --icon: url('ionicons:cloud-offline-outline');
}

.icon-people {
  --icon: url('ionicons:people-outline');
}

.icon-phone {
  --icon: url('ionicons:phone-portrait-outline');
}

.icon-qr-code {
  --icon: url('ionicons:qr-code-outline');
}

.icon-restaurant {
  --icon: url('ionicons:restaurant-outline');
}

.icon-search {
  --icon: url('ionicons:search-outline');
}

.icon-share {
  --icon: url('ionicons:paper-plane-outline');
}

.icon-star {
  --icon: url('ionicons:star');
}

.icon-time {
  --icon: url('ionicons:time-outline');
}

.icon-trash {
  --icon: url('ionicons:trash-outline');
}

.icon-warning {
  --icon: url('ionicons:warning-outline');
}
