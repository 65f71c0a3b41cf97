.panel {
  display: flex;
  flex-direction: column;
  gap: 18px;
  width: 308px;
  margin-left: 32px;
  padding: 4px;
  overflow-y: auto;

  h1 {
    font-size: 20px;
  }
  h2 {
    margin-bottom: 8px;
    color: var(--muted);
    font-size: 13px;
    font-weight: 600;
  }
  [role='status']:not(:empty) {
    margin-top: 8px;
  }
}

.switch-row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin: 0 14px;
  cursor: pointer;

  & + & {
    border-top: 1px solid var(--field);
  }
  span {
    flex: 1;
  }
  input {
    width: 38px;
    height: 22px;
    margin: 0;
    padding: 3px;
    border-radius: 11px;
    appearance: none;
    background: var(--field);
    color: var(--muted);
    cursor: inherit;

    &::before {
      content: '';
      display: block;
      width: 16px;
      height: 16px;
      border-radius: 50%;
      background: currentColor;
    }
    &:checked {
      background: var(--accent);
      color: var(--on-accent);
    }
    &:checked::before {
      translate: 16px;
    }
  }
}

.activity {
  display: flex;
  flex: 1 0 120px;
  flex-direction: column;
  min-height: 0;
}

.events {
  flex: 1;
  padding: 6px 0;
  overflow-y: auto;

  > * {
    padding: 6px 14px;
  }
}

.event {
  display: flex;
  justify-content: space-between;
  gap: 10px;

  small {
    white-space: nowrap;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .switch-row input::before {
    transition: translate 0.15s;
  }
  .event {
    animation: arrive 1.5s;
  }
}

@keyframes arrive {
  from {
    background: color-mix(in srgb, var(--accent) 30%, transparent);
  }
}
