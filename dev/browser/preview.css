.preview,
.device {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}

/* A phone draws no focus ring, and text fields show their focus with a border. */
.device input,
.device textarea {
  outline: none;
}

/* The browser ignores `selectionColor`. */
.device ::selection {
  background: color-mix(in srgb, currentColor 20%, transparent);
}

.device * {
  scrollbar-width: none;
}

.dev-panel {
  display: none;
}

@media (min-width: 760px) and (min-height: 500px) {
  .preview[data-panel="on"] {
    box-sizing: border-box;
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 16px;
    color-scheme: light dark;
    background: light-dark(#c9d0cd, #232927);
  }

  [data-panel="on"] .device {
    max-width: 1180px;
    max-height: 844px;
    overflow: hidden;
    border-radius: 16px;
  }

  [data-panel="on"] .device[data-device="phone"] {
    max-width: 390px;
  }

  [data-panel="on"] .dev-panel {
    display: grid;
    flex: none;
    gap: 8px;
    width: 328px;
    max-height: min(100%, 844px);
    overflow-y: auto;
    font:
      13px Inter_400Regular,
      sans-serif;
  }
}

.dev-panel section {
  display: grid;
  gap: 6px;
  padding: 12px;
  border-radius: 8px;
  background: light-dark(#ffffff, #151a19);
  color: light-dark(#14201d, #f1f5f3);
}

.dev-panel h2 {
  margin: 0;
  font-size: 11px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.dev-panel select,
.dev-panel input[type="file"] {
  width: 180px;
}

.dev-panel button,
.dev-panel select,
.dev-panel ::file-selector-button {
  flex: none;
  padding: 5px 8px;
  border: 0;
  border-radius: 6px;
  background: light-dark(#edf1ee, #29312f);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.dev-panel button:active {
  opacity: 0.6;
}

.dev-panel input {
  accent-color: light-dark(#0f4c4a, #ff8f45);
  font: inherit;
}
