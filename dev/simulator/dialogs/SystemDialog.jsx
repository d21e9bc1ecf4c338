import { flushMicrotasks } from '../../flushMicrotasks';
import { Overlay } from '../controls/Overlay';
import { useSimulator } from '../SimulatorContext';
import { AppNotificationSettingsDialog } from './AppNotificationSettingsDialog';
import { BackupOpenDialog } from './BackupOpenDialog';
import { BackupSaveDialog } from './BackupSaveDialog';
import { ContactPickerDialog } from './ContactPickerDialog';
import {
  BatteryDialog,
  ExactAlarmsDialog,
  NotificationAccessDialog,
  NotificationPermissionDialog,
} from './permissionDialogs';
import { PurchaseDialog } from './PurchaseDialog';
import { SoundPickerDialog } from './SoundPickerDialog';
import { TimePickerDialog } from './TimePickerDialog';
import { WatchStoreDialog } from './WatchStoreDialog';
import { WidgetPinDialog } from './WidgetPinDialog';

const DIALOGS_BY_SCREEN_NAME = {
  appNotificationSettings: AppNotificationSettingsDialog,
  backupOpen: BackupOpenDialog,
  backupSave: BackupSaveDialog,
  battery: BatteryDialog,
  contactPicker: ContactPickerDialog,
  exactAlarms: ExactAlarmsDialog,
  notificationAccess: NotificationAccessDialog,
  notificationPermission: NotificationPermissionDialog,
  purchase: PurchaseDialog,
  soundPicker: SoundPickerDialog,
  timePicker: TimePickerDialog,
  watchStore: WatchStoreDialog,
  widgetPin: WidgetPinDialog,
};

export function SystemDialog({ dialog: { name, params, closeDialog } }) {
  const { adapters, publishState } = useSimulator();
  const DialogComponent = DIALOGS_BY_SCREEN_NAME[name];
  // The fake billing reads null as "use `purchaseOutcome`", which would buy.
  const dismissResponse = name === 'purchase' ? 'cancelled' : null;

  async function returnToApp(response) {
    closeDialog(response ?? dismissResponse);
    // Android delivers an Activity's result before it resumes the caller.
    await flushMicrotasks();
    publishState();
    await adapters.appLifecycle.resumeApp();
  }

  return (
    <Overlay placement="center" onDismiss={() => returnToApp(null)}>
      <DialogComponent {...params} onClose={returnToApp} />
    </Overlay>
  );
}
