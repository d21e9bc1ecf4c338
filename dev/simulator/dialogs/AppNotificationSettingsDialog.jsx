import { getAppLabel } from '../../sampleData/sampleApps';
import { Switch } from '../controls/Switch';
import { useDeviceState, useSimulator } from '../SimulatorContext';
import { Dialog, DialogActions } from './Dialog';

export function AppNotificationSettingsDialog({ packageName, onClose }) {
  const { deviceStore } = useSimulator();
  const { isSilencedByPackageName } = useDeviceState();

  return (
    <Dialog
      iconName="bell-cog"
      title={getAppLabel(packageName)}
      description="With this off, the app posts silent notifications and you feel only Thrum’s vibration."
    >
      <Switch
        label="Sound and vibration"
        isOn={!isSilencedByPackageName[packageName]}
        onChange={isOn =>
          deviceStore.setState({
            isSilencedByPackageName: {
              ...isSilencedByPackageName,
              [packageName]: !isOn,
            },
          })
        }
      />
      <DialogActions dismissLabel="Done" onClose={onClose} />
    </Dialog>
  );
}
