/* Where a browser lays things out otherwise than a phone does. */

/*
 * A screen keeps its size while another covers it. React Navigation would take it out of the
 * layout, and the chat would measure its rows as empty and lose the reader's place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* What is cut off cannot be scrolled to. Focus in a rising sheet would leave it hanging in mid-air. */
[style*='overflow: hidden']:has([aria-modal]) {
  overflow: clip !important;
}

/* An icon keeps its size beside long text. */
svg {
  flex-shrink: 0;
}
