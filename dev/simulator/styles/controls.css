.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.icon {
  flex: none;
  font-family: MaterialDesignIcons;
  line-height: 1;

  &::before {
    content: attr(data-glyph);
  }
}

.two-line-text {
  display: grid;
  flex: 1;
  min-width: 0;
  text-align: left;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  > span {
    font-family: Inter-Medium, sans-serif;
  }

  > small {
    color: var(--secondaryText);
    font:
      12px/1.35 Inter-Regular,
      sans-serif;
  }
}

.button {
  min-height: 40px;
  padding: 0 10px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: none;
  color: var(--text);
  font-family: Inter-SemiBold, sans-serif;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--accentFill);
  }

  &:active {
    opacity: 0.7;
  }

  &[data-variant='primary'] {
    background: var(--primary);
    color: var(--onPrimary);
  }

  &[data-variant='secondary'] {
    border-color: var(--fieldBorder);
  }

  &[data-variant='text'] {
    color: var(--accent);
  }
}

.button-row {
  display: flex;
  gap: 6px;

  > .button {
    flex: auto;
    padding: 0 4px;
  }
}

.field {
  display: grid;
  gap: 3px;
  min-width: 0;

  label {
    color: var(--secondaryText);
    font-size: 12px;
  }

  input,
  select {
    width: 100%;
    min-width: 0;
    height: 38px;
    padding: 0 10px;
    border: 1px solid var(--fieldBorder);
    border-radius: 10px;
    background: var(--background);
    color: var(--text);
    text-overflow: ellipsis;
  }

  select {
    padding-right: 24px;
    appearance: none;
    background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='10' height='5'%3E%3Cpath fill='%2364748b' d='M0 0h10L5 5z'/%3E%3C/svg%3E");
    background-position: right 10px center;
    background-repeat: no-repeat;
  }

  input::placeholder {
    color: var(--secondaryText);
  }
}

.field-grid {
  display: grid;
  grid-template-columns: 4fr 3fr;
  gap: 6px;
}

.inline-fields {
  display: flex;
  gap: 6px;

  .field {
    flex: 1;
    grid-template-columns: auto 1fr;
    align-items: center;
    gap: 12px;
  }

  .field label {
    color: var(--text);
    font-size: 13px;
  }
}

.switch-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 20px;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 36px;
  line-height: 1.15;
  cursor: pointer;

  &:has(:disabled) {
    cursor: not-allowed;
    opacity: 0.5;
  }

  input {
    flex: none;
    width: 40px;
    height: 24px;
    padding: 3px;
    border-radius: 12px;
    appearance: none;
    background: var(--fieldBorder);
    cursor: inherit;

    &::before {
      display: block;
      width: 18px;
      height: 18px;
      border-radius: 50%;
      background: var(--onPrimary);
      content: '';
    }

    &:checked {
      padding-left: 19px;
      background: var(--primary);
    }
  }
}

.playback {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;

  .icon {
    font-size: 15px;
  }
}

.playback-text {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.waveform {
  flex: none;
  fill: currentcolor;
}

.widget {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--background);
  color: var(--text);
  font-size: 15px;

  &:is(button) {
    cursor: pointer;
  }
}

.widget-icon {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--warningFill);
  color: var(--warning);
  font-size: 22px;

  &[data-state='active'] {
    background: var(--primary);
    color: var(--onPrimary);
  }
}
