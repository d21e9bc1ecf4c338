import { lightFormat } from 'date-fns/lightFormat';
import { useStore } from 'zustand';
import { PlaybackSummary } from '../PlaybackSummary';
import { useSimulator } from '../SimulatorContext';
import { Section } from './Section';

export function PlaybackSection() {
  const { playbacks } = useStore(useSimulator().playbackStore);
  if (playbacks.length === 0) {
    return <Section title="Recently played" note="Nothing yet" />;
  }
  return (
    <Section title="Recently played">
      <ol className="playback-list">
        {playbacks.map(playback => (
          <li key={playback.id}>
            <time>{lightFormat(playback.time, 'HH:mm:ss')}</time>{' '}
            <PlaybackSummary playback={playback} />
          </li>
        ))}
      </ol>
    </Section>
  );
}
