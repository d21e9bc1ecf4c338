import { Button } from '../controls/Button';
import { useSimulator } from '../SimulatorContext';
import { Dialog, DialogActions } from './Dialog';

function PermissionDialog({ onAllow, onClose, ...dialogProps }) {
  function handleAllow() {
    onAllow?.();
    onClose(true);
  }

  return (
    <Dialog {...dialogProps}>
      <DialogActions dismissLabel="Deny" onClose={onClose}>
        <Button variant="primary" onClick={handleAllow}>
          Allow
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function NotificationAccessDialog({ onClose }) {
  const { notificationListener } = useSimulator().adapters;
  return (
    <PermissionDialog
      iconName="bell-cog"
      title="Notification access"
      description="Thrum will be able to read all notifications, including contact names and the text of messages."
      onAllow={notificationListener.grantAccess}
      onClose={onClose}
    />
  );
}

export function NotificationPermissionDialog({ onClose }) {
  return (
    <PermissionDialog
      iconName="bell"
      title="Notifications"
      description="Thrum will be able to send you notifications."
      onClose={onClose}
    />
  );
}

export function ExactAlarmsDialog({ onClose }) {
  const { powerSettings } = useSimulator().adapters;
  return (
    <PermissionDialog
      iconName="alarm"
      title="Alarms and reminders"
      description="Thrum will be able to schedule actions for an exact time."
      onAllow={() => powerSettings.setExactAlarmsAllowed(true)}
      onClose={onClose}
    />
  );
}

export function BatteryDialog({ onClose }) {
  const { powerSettings } = useSimulator().adapters;
  return (
    <PermissionDialog
      iconName="battery"
      title="App battery usage"
      description="Thrum will be able to run in the background without restrictions."
      onAllow={() => {
        powerSettings.status.isBatteryRestricted = false;
      }}
      onClose={onClose}
    />
  );
}
