import { Button } from '../controls/Button';
import { useDeviceState, useSimulator } from '../SimulatorContext';
import { Dialog, DialogActions } from './Dialog';

const DESCRIPTIONS_BY_CONNECTION_STATE = {
  notPaired: 'No watch is paired. Installing pairs the simulated watch first.',
  companionAppMissing: 'Thrum’s store page is open on the watch.',
  disconnected: 'The watch is out of range. Installing reconnects it first.',
  connected: 'Thrum is already on the watch. You can install it again.',
};

export function WatchStoreDialog({ onClose }) {
  const { watchLink } = useSimulator().adapters;
  const { watchConnectionState } = useDeviceState();

  function installCompanionApp() {
    watchLink.setConnectionState('connected');
    onClose(true);
  }

  return (
    <Dialog
      iconName="watch"
      title="Store on the watch"
      description={DESCRIPTIONS_BY_CONNECTION_STATE[watchConnectionState]}
    >
      <DialogActions onClose={onClose}>
        <Button variant="primary" onClick={installCompanionApp}>
          Install
        </Button>
      </DialogActions>
    </Dialog>
  );
}
