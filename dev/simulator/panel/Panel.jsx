import { Button } from '../controls/Button';
import { useSimulator } from '../SimulatorContext';
import { AutomationSection } from './AutomationSection';
import { ClockSection } from './ClockSection';
import { DataButtons } from './DataButtons';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { PlaybackSection } from './PlaybackSection';
import { WatchSection } from './WatchSection';
import { WidgetSection } from './WidgetSection';

export function Panel({ onClose }) {
  const { publishState } = useSimulator();

  // React reverts a controlled input unless its state changes within the event.
  return (
    <aside className="panel" aria-label="Simulator" onChange={publishState}>
      <div className="panel-header">
        <div className="two-line-text">
          <h2>Simulator</h2>
          <small>The phone and watch around Thrum</small>
        </div>
        {onClose && (
          <Button variant="text" onClick={onClose}>
            Close
          </Button>
        )}
      </div>
      <div className="panel-body stack">
        <NotificationSection />
        <ClockSection />
        <WatchSection />
        <PhoneSection />
        <PlaybackSection />
        <WidgetSection />
        <AutomationSection />
      </div>
      <DataButtons />
    </aside>
  );
}
