.stage {
  --desk: light-dark(#e6e9ee, #07090c);
  --ground: light-dark(#f4f6f8, #0e1116);
  --card: light-dark(#ffffff, #1a1f28);
  --field: light-dark(#e9ecf1, #272e3a);
  --text: light-dark(#12161d, #f2f4f7);
  --muted: light-dark(#535d6d, #98a2b3);
  --bezel: light-dark(#12161d, #272e3a);
  --accent: #c8f250;
  --on-accent: #10140a;

  display: grid;
  grid-template: min(844px, 100vh - 32px) / 1fr 390px minmax(346px, 1fr);
  align-content: center;
  height: 100%;
  background: var(--desk);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;

  * {
    box-sizing: border-box;
  }
}

h1,
h2,
p {
  margin: 0;
}

p,
small {
  color: var(--muted);
  font-size: 13px;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

button {
  min-height: 44px;
  border: 0;
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;

  &.accent {
    background: var(--accent);
    color: var(--on-accent);
  }
  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.card {
  border-radius: 14px;
  background: var(--card);
}

.phone {
  position: relative;
  grid-column: 2;
  overflow: hidden;
  border-radius: 24px;
  background: var(--ground);
  box-shadow:
    0 0 0 8px var(--bezel),
    0 24px 64px #0005;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 72px 16px 24px;
  background: linear-gradient(var(--field), var(--ground));

  time {
    margin-bottom: 32px;
    font-size: 72px;
    font-weight: 300;
    text-align: center;
  }
  > button {
    margin-top: auto;
  }
}

.notification {
  padding: 14px;

  button {
    margin-top: 12px;
    background: var(--field);
  }
}

@media (width < 760px) {
  .stage {
    grid-template: 100% / 0 100%;

    .panel {
      display: none;
    }
  }
  .phone {
    border-radius: 0;
    box-shadow: none;
  }
}
