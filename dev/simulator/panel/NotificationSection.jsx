import { create } from 'zustand';
import { findEnabledAppRule } from '../../../src/domain/appRules';
import { SAMPLE_APPS } from '../../sampleData/sampleApps';
import { SAMPLE_CONTACTS } from '../../sampleData/sampleContacts';
import { Button } from '../controls/Button';
import { Form } from '../controls/Form';
import { Input } from '../controls/Input';
import { Select } from '../controls/Select';
import { useAppState, useDeviceState, useSimulator } from '../SimulatorContext';
import { ActiveNotifications } from './ActiveNotifications';
import { createSampleNotification } from './createSampleNotification';
import { Section } from './Section';

const APP_LABELS = Object.fromEntries(
  SAMPLE_APPS.map(app => [app.packageName, app.label]),
);

const SENDER_LABELS = {
  none: 'No sender',
  ...Object.fromEntries(
    SAMPLE_CONTACTS.map(contact => [contact.contactKey, contact.displayName]),
  ),
};

const IMPORTANCE_LABELS = {
  normal: 'Normal',
  silent: 'Silent',
  priority: 'Priority',
};

// Closing the sheet unmounts this section, and the draft has to outlive that.
const useDraft = create(() => ({
  packageName: null,
  contactKey: 'none',
  text: 'Lunch at noon?',
  importance: 'normal',
}));

function findDefaultApp(appRules) {
  return (
    SAMPLE_APPS.find(app => findEnabledAppRule(appRules, app.packageName)) ??
    SAMPLE_APPS[0]
  );
}

export function NotificationSection() {
  const { clock, idGenerator, notificationListener } = useSimulator().adapters;
  const { isDndActive, isListenerConnected, isSilencedByPackageName } =
    useDeviceState();
  const appRules = useAppState(state => state.appRules);
  const draft = useDraft();
  const packageName = draft.packageName ?? findDefaultApp(appRules).packageName;
  const ruleNote = findEnabledAppRule(appRules, packageName)
    ? 'This app has a rule'
    : 'This app has no rule';

  function postNotification(kind) {
    notificationListener.postNotification({
      ...createSampleNotification(kind, {
        packageName,
        contact: SAMPLE_CONTACTS.find(
          contact => contact.contactKey === draft.contactKey,
        ),
        text: draft.text,
        time: clock.getTime(),
      }),
      key: idGenerator.createUuid(),
      isSilent:
        draft.importance === 'silent' ||
        Boolean(isSilencedByPackageName[packageName]),
      bypassesDnd: draft.importance === 'priority' || !isDndActive,
    });
  }

  return (
    <Section
      title="Notification"
      note={isListenerConnected ? ruleNote : 'Thrum cannot read it'}
    >
      <Form onSubmit={() => postNotification('message')}>
        <div className="field-grid">
          <Select
            label="App"
            value={packageName}
            labelsByValue={APP_LABELS}
            onChange={value => useDraft.setState({ packageName: value })}
          />
          <Select
            label="Sender"
            value={draft.contactKey}
            labelsByValue={SENDER_LABELS}
            onChange={contactKey => useDraft.setState({ contactKey })}
          />
          <Input
            label="Text"
            value={draft.text}
            onChange={text => useDraft.setState({ text })}
          />
          <Select
            label="Importance"
            value={draft.importance}
            labelsByValue={IMPORTANCE_LABELS}
            onChange={importance => useDraft.setState({ importance })}
          />
        </div>
        <div className="button-row">
          <Button variant="primary" type="submit">
            Post notification
          </Button>
          <Button onClick={() => postNotification('download')}>Download</Button>
          <Button onClick={() => postNotification('call')}>Call</Button>
        </div>
      </Form>
      <ActiveNotifications />
    </Section>
  );
}
