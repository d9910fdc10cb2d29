/* A phone draws no focus outline around a text field, and its scroll bars take no space. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}
