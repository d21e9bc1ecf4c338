import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Icon } from './controls/Icon';
import { PlaybackSummary } from './PlaybackSummary';
import { useDeviceState, useSimulator } from './SimulatorContext';

const PLAYBACK_DISPLAY_DURATION_MS = 6000;

function useRecentPlayback() {
  const { playbackStore } = useSimulator();
  const playback = useStore(playbackStore, state => state.playbacks[0]);
  const [expiredPlayback, setExpiredPlayback] = useState();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setExpiredPlayback(playback),
      PLAYBACK_DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [playback]);

  return playback === expiredPlayback ? null : playback;
}

export function StatusBar({ children }) {
  const { displayStore } = useSimulator();
  const { isDndActive, isOnline, uses24HourFormat, watchConnectionState } =
    useDeviceState();
  const timeText = useStore(displayStore, ({ time }) =>
    lightFormat(time, uses24HourFormat ? 'HH:mm' : 'h:mm'),
  );
  const playback = useRecentPlayback();

  return (
    <header className="status-bar">
      <time>{timeText}</time>
      <div className="status-playback" role="status" aria-label="Playback">
        {playback && <PlaybackSummary key={playback.id} playback={playback} />}
      </div>
      {!playback && (
        <div className="status-icons">
          {isDndActive && <Icon name="minus-circle" />}
          {watchConnectionState === 'connected' && <Icon name="watch" />}
          <Icon name={isOnline ? 'wifi' : 'airplane'} />
          <Icon name="battery" />
        </div>
      )}
      {children}
    </header>
  );
}
