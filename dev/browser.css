/* Previews the app at a phone's width. */
#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

/* A tap's position is relative to the page, in which #root is centred. */
[data-testid='tap-blocker'] {
  position: fixed !important;
}

/* Fields draw their own focus border, as on a phone. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* expo-checkbox ignores `focusable` on the web, and adds an input inside the real control. */
[role='checkbox'] input {
  display: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
