import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../hooks/useFeedback';
import { useHasWatch, useServices, useStore } from '../hooks/useRuntime';
import { useSound, useSounds } from '../hooks/useSounds';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';
import { Row } from './Row';

function SoundChoices({ soundId, onChange }) {
  const { t } = useTranslation();
  const { sounds: soundService } = useServices();
  const { runTask } = useFeedback();
  const { formatDuration } = useTimeFormat();
  const sounds = useSounds();
  const previewSoundId = useStore(state => state.previewSoundId);

  useEffect(() => soundService.stopPreview, [soundService]);

  function chooseNoSound() {
    onChange(null);
    soundService.stopPreview();
  }

  function chooseSound(sound) {
    onChange(sound.id);
    runTask(() => soundService.previewSound(sound));
  }

  return (
    <>
      <RadioRow
        icon="volume-off"
        title={t('common.none')}
        isSelected={soundId === null}
        onPress={chooseNoSound}
      />
      {sounds.map(sound => (
        <RadioRow
          key={sound.id}
          icon={sound.id === previewSoundId ? 'volume-high' : 'music-note'}
          title={sound.name}
          value={formatDuration(sound.durationMs)}
          isSelected={sound.id === soundId}
          onPress={() => chooseSound(sound)}
        />
      ))}
    </>
  );
}

/** Chooses a sound. Only a watch plays sounds, so the row is disabled without one. */
export function SoundPickerRow({
  icon = 'music-note',
  title,
  soundId,
  onChange,
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasWatch = useHasWatch();
  const sound = useSound(soundId);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={hasWatch ? null : t('sounds.needsWatch')}
        value={hasWatch ? (sound?.name ?? t('common.none')) : null}
        disabled={!hasWatch}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          subtitle={t('sounds.previewNote')}
          onClose={() => setIsSheetOpen(false)}
        >
          <SoundChoices soundId={soundId} onChange={onChange} />
        </BottomSheet>
      )}
    </>
  );
}
