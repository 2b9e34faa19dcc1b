/* Unlike a phone, a browser breaks Korean inside a word and selects text on a double tap. */
body {
  user-select: none;
  word-break: keep-all;
}
