import { Select } from '../controls/Select';
import { Switch } from '../controls/Switch';
import { useDeviceState, useSimulator } from '../SimulatorContext';
import { Section } from './Section';

const CONNECTION_STATE_LABELS = {
  notPaired: 'Not paired',
  companionAppMissing: 'Watch part missing',
  disconnected: 'Disconnected',
  connected: 'Connected',
};

// Longer than the app waits for a reply.
const LATE_REPLY_DELAY_MS = 8000;

export function WatchSection() {
  const { watchLink } = useSimulator().adapters;
  const state = useDeviceState();

  return (
    <Section title="Watch">
      <div className="inline-fields">
        <Select
          label="Connection"
          value={state.watchConnectionState}
          labelsByValue={CONNECTION_STATE_LABELS}
          onChange={watchLink.setConnectionState}
        />
      </div>
      <div className="switch-grid">
        <Switch
          label="Screen on"
          isOn={state.watchStatus.screenOn}
          onChange={screenOn => watchLink.setStatus({ screenOn })}
        />
        <Switch
          label="Charging"
          isOn={state.watchStatus.charging}
          onChange={charging => watchLink.setStatus({ charging })}
        />
        <Switch
          label="Sleep mode"
          isOn={state.isWatchSleepModeActive}
          onChange={isOn => {
            watchLink.isSleepModeActive = isOn;
          }}
        />
        <Switch
          label="Late replies"
          isOn={state.watchReplyDelayMs > 0}
          onChange={isOn => {
            watchLink.replyDelayMs = isOn ? LATE_REPLY_DELAY_MS : 0;
          }}
        />
      </div>
    </Section>
  );
}
