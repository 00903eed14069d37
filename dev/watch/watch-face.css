/* The layout of wear/src/main/res/layout, at 1 px per dp. The colours are set by watch-face.tsx. */
.watch-face {
  zoom: 1.2;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  justify-self: center;
  width: 192px;
  height: 192px;
  margin: 6px 0 10px;
  border: 7px solid black;
  border-radius: 50%;
  outline: 4px solid var(--divider);
  background: black;
  color: var(--text);
  font-family: Inter_500Medium, system-ui;
  font-variant-numeric: tabular-nums;
  text-align: center;

  p {
    margin: 0;
  }

  strong {
    font-family: Inter_600SemiBold, system-ui;
    font-weight: normal;
    letter-spacing: -0.02em;
    color: var(--text);
  }

  svg {
    width: 24px;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  > svg {
    width: 36px;
    margin-bottom: 8px;
    color: var(--primary);
  }

  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: var(--divider);
    color: var(--text);
    cursor: pointer;

    &:active {
      filter: brightness(1.3);
    }

    &:disabled {
      opacity: 0.38;
      cursor: default;
    }

    &[data-icon="stop"] {
      color: var(--error);
    }

    &:nth-child(2) {
      align-self: end;
      background: var(--primary);
      color: var(--onPrimary);
    }
  }
}

.watch-speed {
  height: 42px;
  padding-top: 8px;
  font-size: 13px;
  color: var(--secondaryText);

  strong {
    font-size: 36px;
    line-height: 42px;
  }
}

.watch-status {
  font-size: 11.5px;
  line-height: 20px;
  color: var(--warning);

  &[data-status="ready"] {
    color: var(--secondaryText);
  }

  &:is([data-status="logging"], [data-status="running"]) {
    color: var(--success);
  }

  &:is([data-status="paused"], [data-status="autoPaused"]) {
    color: var(--primary);
  }
}

.watch-metrics {
  display: flex;
  width: 176px;
  font-size: 10px;
  color: var(--secondaryText);

  p {
    display: grid;
    flex: 1;
    grid-template-rows: 15px 21px 12px;
    align-items: end;
  }

  span {
    font-size: 9px;
    text-transform: uppercase;
  }

  strong {
    font-size: 18px;
  }
}

.watch-controls {
  display: flex;
  gap: 4px;
  height: 62px;
  padding: 2px;
}

.watch-title {
  padding: 0 20px;
  font-size: 15px;
}

.watch-message {
  padding: 4px 16px 10px;
  font-size: 11px;
  color: var(--secondaryText);
}

.watch-choices {
  display: flex;
  gap: 12px;
}

.watch-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #232927;
}
