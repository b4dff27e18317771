/*
 * A phone keeps covered screens laid out, but in a browser the stack gives them `display: none`.
 * FlashList then measures a size of 0, loses its scroll position and requests every page.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
