/* A phone wraps Korean between words through Text props that a browser does not have. */
body {
  word-break: keep-all;
  overflow-wrap: anywhere;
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
