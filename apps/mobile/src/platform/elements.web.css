/* React Native's defaults. `:where` has no weight, so every style from a StyleSheet wins. */

:where(.box, .control, .text) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
}

:where(.box, .control) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.control) {
  background: none;
  text-align: start;
  cursor: pointer;
  touch-action: manipulation;
}

:where(.text) {
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

/* A tint only needs painting. Dimming would lay the screen out twice for each tap. */
.control:active {
  background-image: linear-gradient(#8884, #8884);
}

.control:disabled {
  opacity: 0.55;
  cursor: default;
}
