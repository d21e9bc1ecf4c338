.dialog {
  position: relative;
  padding: 20px 20px 14px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  font-size: 14px;

  h2 {
    font:
      19px/1.3 Inter-SemiBold,
      sans-serif;
  }

  a {
    padding: 8px 0;
    color: var(--accent);
  }

  input[type='time'] {
    height: 64px;
    padding: 0 16px;
    font:
      30px Inter-SemiBold,
      sans-serif;
  }
}

.dialog-origin {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--secondaryText);
  font:
    11px Inter-Bold,
    sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;

  .icon {
    color: var(--accent);
    font-size: 18px;
  }
}

.dialog-description {
  color: var(--secondaryText);
  line-height: 1.45;
  overflow-wrap: anywhere;
}

.dialog-actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  padding-top: 6px;

  .button {
    min-width: 80px;
    min-height: 44px;
    padding: 0 16px;
  }
}

.option {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% + 16px);
  min-height: 52px;
  margin: 0 -8px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text);
  font-family: Inter-Medium, sans-serif;
  cursor: pointer;

  &:hover {
    background: var(--background);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }

  > .icon {
    padding: 8px;
    border-radius: 50%;
    background: var(--accentFill);
    color: var(--accent);
    font-size: 20px;
  }

  > input[type='file'] {
    position: absolute;
    inset: 0;
    width: 100%;
    cursor: pointer;
    opacity: 0;
  }
}
