import { Button } from '../controls/Button';
import { Select } from '../controls/Select';
import { Switch } from '../controls/Switch';
import { useDeviceState, useSimulator } from '../SimulatorContext';
import { Section } from './Section';

const PURCHASE_STATE_LABELS = {
  none: 'Not purchased',
  pending: 'Pending',
  purchased: 'Purchased',
};

const APP_LIST_MODE_LABELS = {
  normal: 'Loads',
  stalled: 'Keeps loading',
  failing: 'Fails',
};

export function PhoneSection() {
  const {
    appLifecycle,
    billing,
    deviceInfo,
    installedApps,
    notificationListener,
    powerSettings,
    shakeDetector,
    speechEngine,
    storage,
  } = useSimulator().adapters;
  const state = useDeviceState();

  function setAccessGranted(isGranted) {
    return isGranted
      ? notificationListener.grantAccess()
      : notificationListener.revokeAccess();
  }

  function setListenerConnected(isConnected) {
    return isConnected
      ? notificationListener.connectListener()
      : notificationListener.disconnectListener();
  }

  /** Android sends no event for these changes; the app reads them when it resumes. */
  function wrapWithResume(applyChange) {
    return value => {
      applyChange(value);
      appLifecycle.resumeApp();
    };
  }

  return (
    <Section title="Phone">
      <div className="switch-grid">
        <Switch
          label="Airplane mode"
          isOn={!state.isOnline}
          onChange={isOn => {
            billing.isOnline = !isOn;
          }}
        />
        <Switch
          label="Do not disturb"
          isOn={state.isDndActive}
          onChange={notificationListener.setDndActive}
        />
        <Switch
          label="Notification access"
          isOn={state.isAccessGranted}
          onChange={setAccessGranted}
        />
        <Switch
          label="Listener connected"
          isOn={state.isListenerConnected}
          isDisabled={!state.isAccessGranted}
          onChange={setListenerConnected}
        />
        <Switch
          label="Exact alarms"
          isOn={state.powerStatus.canScheduleExactAlarms}
          onChange={wrapWithResume(powerSettings.setExactAlarmsAllowed)}
        />
        <Switch
          label="Battery restricted"
          isOn={state.powerStatus.isBatteryRestricted}
          onChange={wrapWithResume(isOn => {
            powerSettings.status.isBatteryRestricted = isOn;
          })}
        />
        <Switch
          label="Speech engine"
          isOn={state.isSpeechEngineInstalled}
          onChange={wrapWithResume(isOn => {
            speechEngine.isEngineInstalled = isOn;
          })}
        />
        <Switch
          label="24-hour clock"
          isOn={state.uses24HourFormat}
          onChange={wrapWithResume(isOn => {
            deviceInfo.uses24HourFormat = isOn;
          })}
        />
        <Switch
          label="Storage full"
          isOn={state.isStorageFull}
          onChange={isOn => {
            storage.failsWrites = isOn;
          }}
        />
      </div>
      <div className="inline-fields">
        <Select
          label="App list"
          value={state.appListMode}
          labelsByValue={APP_LIST_MODE_LABELS}
          onChange={wrapWithResume(listMode => {
            installedApps.listMode = listMode;
          })}
        />
        <Select
          label="Premium in the store"
          value={state.purchaseState ?? 'none'}
          labelsByValue={PURCHASE_STATE_LABELS}
          onChange={wrapWithResume(value => {
            billing.purchaseState = value === 'none' ? null : value;
          })}
        />
      </div>
      <Button onClick={shakeDetector.emitShake}>Shake the phone</Button>
    </Section>
  );
}
