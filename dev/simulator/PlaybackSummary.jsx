import { listPatterns } from '../../src/domain/patterns';
import { listPulses } from '../../src/domain/segments';
import { findSound } from '../../src/domain/sounds';
import { Icon } from './controls/Icon';
import { Waveform } from './controls/Waveform';
import { useAppState } from './SimulatorContext';

const ICON_NAMES_BY_DEVICE_NAME = { Phone: 'vibrate', Watch: 'watch-vibrate' };

/** The simulator stays in English, so a built-in item is named after its id. */
function getDisplayName({ id, name, builtIn }) {
  return builtIn ? id[0].toUpperCase() + id.slice(1) : name;
}

/** A device receives segments only, so the pattern is identified by them. */
function describeSegments(segments, customPatterns) {
  const matchingPattern = listPatterns(customPatterns).find(
    pattern => pattern.segments.join() === segments.join(),
  );
  if (matchingPattern) {
    return getDisplayName(matchingPattern);
  }
  const pulseCount = listPulses(segments).length;
  return pulseCount === 1 ? '1 pulse' : `${pulseCount} pulses`;
}

function describePlayback(
  { deviceName, segments, soundId, spokenText },
  { customPatterns, uploadedSounds },
) {
  const sound = findSound(uploadedSounds, soundId);
  return [
    deviceName,
    segments.length > 0 && describeSegments(segments, customPatterns),
    sound && getDisplayName(sound),
    spokenText && `“${spokenText}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PlaybackSummary({ playback }) {
  const description = useAppState(state => describePlayback(playback, state));
  return (
    <span className="playback" title={description}>
      <Icon name={ICON_NAMES_BY_DEVICE_NAME[playback.deviceName]} />
      <span className="playback-text">{description}</span>
      {playback.segments.length > 0 && (
        <Waveform segments={playback.segments} />
      )}
    </span>
  );
}
