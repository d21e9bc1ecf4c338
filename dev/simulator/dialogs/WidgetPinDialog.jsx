import { Button } from '../controls/Button';
import { WidgetContent } from '../WidgetContent';
import { Dialog, DialogActions } from './Dialog';

export function WidgetPinDialog({ onClose }) {
  return (
    <Dialog
      iconName="widgets"
      title="Add to home screen"
      description="You can tap the widget in the simulator panel."
    >
      <div className="widget">
        <WidgetContent />
      </div>
      <DialogActions onClose={onClose}>
        <Button variant="primary" onClick={() => onClose(true)}>
          Add
        </Button>
      </DialogActions>
    </Dialog>
  );
}
