/* Overrides two browser defaults that a phone does not have. */

/* A text field shows focus with its own border. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]:checked) {
  background-color: white !important;
}
