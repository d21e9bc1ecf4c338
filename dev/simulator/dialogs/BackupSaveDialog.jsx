import { Button } from '../controls/Button';
import { useSimulator } from '../SimulatorContext';
import { Dialog, DialogActions } from './Dialog';

export function BackupSaveDialog({ fileName, text, onClose }) {
  const { deviceStore } = useSimulator();

  function saveBackup() {
    deviceStore.setState({ savedBackup: { fileName, text } });
    onClose(true);
  }

  return (
    <Dialog
      iconName="content-save"
      title="Save file"
      description={`${fileName} stays on the simulated phone, also after a reset.`}
    >
      <a
        download={fileName}
        href={`data:application/json,${encodeURIComponent(text)}`}
      >
        Download a copy to this computer
      </a>
      <DialogActions onClose={onClose}>
        <Button variant="primary" onClick={saveBackup}>
          Save
        </Button>
      </DialogActions>
    </Dialog>
  );
}
