body {
  margin: 0;
}

.simulator {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 28px;
  background: light-dark(#cbd5e1, #020617);
}

/* No rule may reach into <main>: the app has to look as it does on a phone. */
.status-bar,
.overlay,
.panel {
  color: var(--text);
  font:
    13px/1.35 Inter-Regular,
    sans-serif;
}

:where(.status-bar, .overlay, .panel) * {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  font: inherit;
}

:where(.status-bar, .overlay, .panel) :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 480px;
  height: 100%;
  overflow: clip;
  background: var(--background);
}

.simulator[data-layout='wide'] {
  > .phone,
  > .panel {
    height: min(844px, 100% - 32px);
    box-shadow:
      0 0 0 1px var(--border),
      0 24px 60px rgb(2 6 23 / 25%);
  }

  > .phone {
    width: 390px;
    border-radius: 30px;
  }

  > .panel {
    width: 380px;
    border-radius: 20px;
  }

  .status-bar {
    height: 40px;
    padding: 4px 22px 0;
  }
}

.phone-screen {
  position: relative;
  flex: 1;
  overflow: clip;

  > main {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    isolation: isolate;
  }
}

.status-bar {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  gap: 8px;
  height: 32px;
  padding: 0 8px 0 16px;
  font-family: Inter-SemiBold, sans-serif;
}

.status-icons {
  display: flex;
  gap: 2px;
  font-size: 15px;
}

.status-playback {
  display: flex;
  flex: 1;
  min-width: 0;

  .playback {
    height: 24px;
    padding: 0 10px 0 8px;
    border-radius: 12px;
    background: var(--primary);
    color: var(--onPrimary);
    font:
      12px Inter-Medium,
      sans-serif;
  }

  @media (prefers-reduced-motion: no-preference) {
    .playback {
      animation: vibrate 80ms 5;
    }
  }
}

/* The playback's text takes priority over everything else in a narrow bar. */
@media (width < 400px) {
  .status-playback .icon {
    display: none;
  }
}

@media (width < 380px) {
  .status-bar:has(.playback) {
    padding-left: 8px;

    time,
    .waveform {
      display: none;
    }
  }
}

@keyframes vibrate {
  25% {
    translate: -1.5px;
  }
  75% {
    translate: 1.5px;
  }
}

.sheet-toggle {
  height: 100%;
  border: 0;
  background: none;
  color: var(--accent);
  font-size: 12px;
  cursor: pointer;

  span {
    display: block;
    padding: 3px 10px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--card);
  }
}

.overlay {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  outline: none;

  &[data-placement='center'] {
    justify-content: center;
    padding: 16px;
  }

  &[data-placement='bottom'] {
    justify-content: flex-end;
    padding-top: 8px;
  }

  > .panel {
    border-top: 1px solid var(--border);
    border-radius: 20px 20px 0 0;
  }
}

.overlay-backdrop {
  position: absolute;
  inset: 0;
  background: var(--backdrop);
}
