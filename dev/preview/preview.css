/* Overrides browser defaults that a phone does not have. */

/* A text field shows focus with its own border. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]:checked) {
  background-color: white !important;
}

/* A covered screen keeps its layout. Under `display: none`, FlashList measures a row height of 0 and mounts every row. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
