import { Image } from 'react-native';
import { IconTile } from './IconTile';

export function AppIcon({ iconUri, size = 40 }) {
  if (iconUri === null) {
    return (
      <IconTile icon="application-outline" tone="neutral" size={size} isRound />
    );
  }
  return (
    <Image
      aria-hidden
      source={{ uri: iconUri }}
      style={{ width: size, height: size }}
    />
  );
}
