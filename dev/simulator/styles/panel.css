.panel {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  background: var(--background);
}

.panel-header {
  display: flex;
  align-items: center;
  padding: 10px 8px 8px 16px;

  h2 {
    font:
      17px/1.3 Inter-SemiBold,
      sans-serif;
  }
}

.panel-body {
  padding: 0 10px 10px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-footer {
  padding: 8px 10px;
  border-top: 1px solid var(--border);
}

.panel-section {
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.section-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
  color: var(--secondaryText);
  font-size: 12px;
  font-variant-numeric: tabular-nums;

  h3 {
    font:
      11px Inter-Bold,
      sans-serif;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.active-notifications {
  max-height: 112px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--background);
  scrollbar-width: thin;

  li {
    display: flex;
    align-items: center;
    padding: 2px 2px 2px 10px;
  }

  li + li {
    border-top: 1px solid var(--border);
  }
}

.playback-list {
  li {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 26px;
  }

  time {
    color: var(--secondaryText);
    font-size: 12px;
    font-variant-numeric: tabular-nums;
  }

  .playback {
    flex: 1;
  }

  .playback-text {
    white-space: normal;
  }

  .icon,
  .waveform {
    color: var(--accent);
  }
}
