import { View } from 'react-native';
import { getDurationMs } from '../domain/segments';
import { createStylesHook } from '../hooks/useStyles';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { CONTROL_RADIUS } from '../theme';
import { Icon } from './Icon';
import { DetailText, Text } from './Text';
import { Touchable } from './Touchable';
import { Waveform } from './Waveform';

export const TILE_MIN_HEIGHT = 64;

/** `pattern` is `{ name, number, segments }`; a choice that is no pattern has only a name. */
export function PatternTile({ pattern, isSelected, icon, ...touchableProps }) {
  const styles = useStyles();
  const { formatDuration } = useTimeFormat();
  const { name, number, segments } = pattern;
  return (
    <Touchable
      style={[styles.tile, isSelected && styles.selected]}
      {...touchableProps}
    >
      <View style={styles.line}>
        {number && (
          <Text
            variant="caption"
            color={isSelected ? 'accent' : 'secondaryText'}
          >
            {number}
          </Text>
        )}
        <Text
          variant="label"
          numberOfLines={segments ? 1 : 2}
          style={styles.flexible}
        >
          {name}
        </Text>
        {icon && <Icon name={icon} size={16} />}
        {isSelected && !segments && (
          <Icon name="check-circle" size={18} color="accent" />
        )}
      </View>
      {segments && (
        <View style={styles.line}>
          <View style={styles.flexible}>
            <Waveform
              segments={segments}
              color={isSelected ? 'accent' : 'inactive'}
            />
          </View>
          <View style={styles.duration}>
            {isSelected ? (
              <Icon name="check-circle" size={18} color="accent" />
            ) : (
              <DetailText>{formatDuration(getDurationMs(segments))}</DetailText>
            )}
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: TILE_MIN_HEIGHT,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  line: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  duration: { minWidth: 30, alignItems: 'flex-end' },
}));
