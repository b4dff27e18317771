@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
