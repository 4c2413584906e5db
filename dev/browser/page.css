/* A phone wraps Korean between words through Text props that a browser does not have. */
body {
  word-break: keep-all;
  overflow-wrap: anywhere;
}

/*
 * On a phone a covered screen keeps its layout. In a browser the navigator takes it away,
 * and FlashList, finding that no row has any height, would draw them all.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.map.leaflet-container {
  flex: 1;
  isolation: isolate;
  background: #e9efe9;
}

.map .leaflet-tile {
  box-shadow: inset 2px 2px 0 #f8faf8;
}

.map-pin {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  translate: -50% -50%;
}
