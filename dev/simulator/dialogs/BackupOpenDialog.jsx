import { Icon } from '../controls/Icon';
import { useDeviceState } from '../SimulatorContext';
import { Dialog, DialogActions, DialogOption } from './Dialog';

const DAMAGED_FILE_TEXT =
  '{"format":"thrum-backup","version":1,"appRules":[{"packageN';
const FOREIGN_FILE_TEXT = '{"items":["bread","lemons"]}';

export function BackupOpenDialog({ onClose }) {
  const { savedBackup } = useDeviceState();

  async function readChosenFile(event) {
    onClose(await event.target.files[0].text());
  }

  return (
    <Dialog iconName="folder-open" title="Open file">
      <div>
        {savedBackup && (
          <DialogOption
            iconName="content-save"
            title={savedBackup.fileName}
            detail="Saved by Thrum"
            onSelect={() => onClose(savedBackup.text)}
          />
        )}
        <DialogOption
          iconName="file-alert-outline"
          title="damaged-backup.json"
          detail="Cut off halfway"
          onSelect={() => onClose(DAMAGED_FILE_TEXT)}
        />
        <DialogOption
          iconName="file-document-outline"
          title="shopping-list.json"
          detail="From another app"
          onSelect={() => onClose(FOREIGN_FILE_TEXT)}
        />
        <label className="option">
          <Icon name="laptop" />
          File from this computer
          <input type="file" onChange={readChosenFile} />
        </label>
      </div>
      <DialogActions onClose={onClose} />
    </Dialog>
  );
}
