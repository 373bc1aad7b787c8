/*
 * On a phone, a screen keeps its size while another covers it. In a browser React Navigation takes
 * it out of the layout, so the chat would measure its rows as empty and lose the reader's place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
