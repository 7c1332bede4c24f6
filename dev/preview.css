/* A multiline field grows with its text on a phone. A browser needs this rule to do the same. */
textarea {
  field-sizing: content;
}
