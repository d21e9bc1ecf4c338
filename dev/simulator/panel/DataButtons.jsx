import { parse } from 'date-fns/parse';
import { encodeSlice, getStorageKey } from '../../../src/domain/storedSlices';
import {
  createSampleState,
  SAMPLE_LOCAL_TIME,
} from '../../sampleData/createSampleState';
import { Button } from '../controls/Button';
import { useDeviceState, useSimulator } from '../SimulatorContext';

function encodeAppState(appState) {
  return Object.fromEntries(
    Object.entries(appState).map(([sliceName, value]) => [
      getStorageKey(sliceName),
      encodeSlice(value),
    ]),
  );
}

export function DataButtons() {
  const { reloadWithState } = useSimulator();
  // A backup is a file outside the app, so it outlives a reinstall.
  const { savedBackup } = useDeviceState();

  function loadSampleData() {
    const sampleTime = parse(SAMPLE_LOCAL_TIME, 'HH:mm', Date.now()).getTime();
    reloadWithState({
      appValues: encodeAppState(createSampleState(sampleTime)),
      deviceState: {
        clockOffsetMs: sampleTime - Date.now(),
        isAccessGranted: true,
        isListenerConnected: true,
        watchConnectionState: 'connected',
        purchaseState: 'purchased',
        savedBackup,
      },
    });
  }

  return (
    <div className="panel-footer button-row">
      <Button onClick={loadSampleData}>Load sample data</Button>
      <Button
        onClick={() =>
          reloadWithState({ appValues: {}, deviceState: { savedBackup } })
        }
      >
        Reset
      </Button>
    </div>
  );
}
