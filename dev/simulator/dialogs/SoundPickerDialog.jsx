import { SAMPLE_SOUND_FILES } from '../../sampleData/sampleSoundFiles';
import { Dialog, DialogActions, DialogOption } from './Dialog';

function describeFile({ durationMs, sizeBytes }) {
  const sizeKb = sizeBytes / 1024;
  const size = sizeKb < 1024 ? `${sizeKb} KB` : `${sizeKb / 1024} MB`;
  const duration = durationMs === null ? 'Not audio' : `${durationMs / 1000} s`;
  return `${duration} · ${size}`;
}

export function SoundPickerDialog({ onClose }) {
  return (
    <Dialog iconName="folder-open" title="Choose a file">
      <div>
        {SAMPLE_SOUND_FILES.map(file => (
          <DialogOption
            key={file.sourceUri}
            iconName={
              file.durationMs === null ? 'file-document-outline' : 'file-music'
            }
            title={file.fileName}
            detail={describeFile(file)}
            onSelect={() => onClose(file)}
          />
        ))}
      </div>
      <DialogActions onClose={onClose} />
    </Dialog>
  );
}
