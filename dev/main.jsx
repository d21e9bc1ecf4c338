import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { startRuntime } from '../src/application/startRuntime';
import { ConfirmDialog } from './ConfirmDialog';
import { startDevice } from './simulator/device/startDevice';
import { Simulator } from './simulator/Simulator';

async function startPreview() {
  const device = await startDevice();
  const runtime = startRuntime(device.adapters);

  createRoot(document.getElementById('root')).render(
    <Simulator device={device} appStore={runtime.store}>
      <App runtime={runtime} ConfirmDialog={ConfirmDialog} />
    </Simulator>,
  );
}

startPreview();
