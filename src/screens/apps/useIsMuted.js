import { isMuted } from '../../domain/mute';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useRuntime';

export function useIsMuted() {
  const mute = useStore(state => state.mute);
  return useClockValue(now => isMuted(mute, now));
}
