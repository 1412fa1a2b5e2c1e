/* Makes the browser's controls look and act as they do on a phone. */

body {
  user-select: none;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

/* The switch's track. */
div:has(> input[role="switch"]) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

/* The switch's thumb. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
}

div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* Keeps the browser from scrolling the tab pager, or a sliding bottom sheet, to a focused element. */
div:has([role="tablist"]),
div:has([role="dialog"]) {
  overflow: clip !important;
}
