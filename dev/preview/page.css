/* A browser breaks Korean inside a word unless it is told otherwise. */
body {
  word-break: keep-all;
}
