[hidden] {
  display: none !important;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (scripting: none) {
  .needs-script {
    display: none;
  }
}

/* From this width the page has two columns. */
@media (min-width: 56rem) {
  .narrow-only {
    display: none;
  }
}

@media not all and (min-width: 30rem) {
  .wide-only {
    display: none;
  }
}
