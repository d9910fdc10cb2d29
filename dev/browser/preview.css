/* A phone draws no focus outline around a text field, and its scroll bars take no space. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a phone a multiline text field grows with its content. */
textarea {
  field-sizing: content;
}

/* A browser scrolls a sheet's clipping container to reveal a field that is focused while the sheet rises. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}
