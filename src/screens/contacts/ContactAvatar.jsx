import { View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { IconTile } from '../../components/IconTile';
import { useColors } from '../../hooks/useStyles';

function getInitials(displayName) {
  const words = displayName.match(/\p{L}\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter.toUpperCase())
    .join('');
}

export function ContactAvatar({ displayName, size = 40 }) {
  const colors = useColors();
  const initials = getInitials(displayName);
  if (initials === '') {
    return <IconTile icon="account" size={size} isRound />;
  }
  return (
    <View aria-hidden>
      <Avatar.Text
        label={initials}
        size={size}
        color={colors.accent}
        maxFontSizeMultiplier={1}
        labelStyle={{ fontSize: size * 0.38 }}
        style={{ backgroundColor: colors.accentFill }}
      />
    </View>
  );
}
