import { useConnectionState } from '../hooks/useRuntime';
import { Icon } from './Icon';

export const CONNECTION_TONES = {
  notPaired: 'neutral',
  companionAppMissing: 'warning',
  disconnected: 'warning',
  connected: 'success',
};

export function ConnectionDot() {
  return (
    <Icon
      name="circle"
      size={10}
      color={CONNECTION_TONES[useConnectionState()]}
    />
  );
}
