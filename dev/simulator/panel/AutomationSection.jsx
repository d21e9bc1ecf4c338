import { useState } from 'react';
import { SAMPLE_APPS } from '../../sampleData/sampleApps';
import { Button } from '../controls/Button';
import { Form } from '../controls/Form';
import { Input } from '../controls/Input';
import { Select } from '../controls/Select';
import { useAppState, useSimulator } from '../SimulatorContext';
import { Section } from './Section';

const EXTRA_NAMES_BY_ACTION = {
  'app.thrum.MUTE': ['minutes'],
  'app.thrum.UNMUTE': [],
  'app.thrum.TOGGLE_MUTE': [],
  'app.thrum.PLAY': ['pattern', 'target'],
  'app.thrum.ENABLE_APP': ['package'],
  'app.thrum.DISABLE_APP': ['package'],
  'app.thrum.SET_APP_PATTERN': ['package', 'pattern'],
};

const ACTION_LABELS = Object.fromEntries(
  Object.keys(EXTRA_NAMES_BY_ACTION).map(action => [action, action]),
);

const INITIAL_EXTRAS = {
  minutes: '15',
  pattern: 'heartbeat',
  target: '',
  package: SAMPLE_APPS[0].packageName,
};

export function AutomationSection() {
  const { automationSender } = useSimulator().adapters;
  const automation = useAppState(state => state.automation);
  const [action, setAction] = useState('app.thrum.MUTE');
  const [editedExtras, setEditedExtras] = useState(INITIAL_EXTRAS);
  const extras = { token: automation.token ?? '', ...editedExtras };
  const extraNames = ['token', ...EXTRA_NAMES_BY_ACTION[action]];

  function sendCommand() {
    const filledEntries = extraNames
      .filter(name => extras[name] !== '')
      .map(name => [name, extras[name]]);
    automationSender.sendBroadcast(action, Object.fromEntries(filledEntries));
  }

  return (
    <Section
      title="Automation app"
      note={automation.enabled ? null : 'Automation is off in Thrum'}
    >
      <Form onSubmit={sendCommand}>
        <Select
          label="Action"
          value={action}
          labelsByValue={ACTION_LABELS}
          onChange={setAction}
        />
        {extraNames.map(name => (
          <Input
            key={name}
            label={name}
            placeholder="Not sent"
            value={extras[name]}
            onChange={value =>
              setEditedExtras({ ...editedExtras, [name]: value })
            }
          />
        ))}
        <Button type="submit">Send command</Button>
      </Form>
    </Section>
  );
}
