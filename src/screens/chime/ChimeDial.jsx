import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Halo } from '../../components/Halo';
import { DetailText, Text } from '../../components/Text';
import { useStore } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useStyles';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const DIAL_SIZE = 196;
const MARK_RADIUS = 82;
const DEGREES_PER_MINUTE = 6;
const MARK_MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

/** A clock face that marks the minutes which chime, around the time of the next chime. */
export function ChimeDial({ chime: { enabled, intervalMin } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useTimeFormat();
  const nextTime = useStore(state => state.chimeSchedule.nextTime);
  return (
    <View accessible style={styles.dial}>
      <Halo size={DIAL_SIZE}>
        {MARK_MINUTES.map(minute => (
          <View
            key={minute}
            style={[
              styles.mark,
              minute % intervalMin === 0 && [
                styles.chimeMark,
                enabled && styles.enabledMark,
              ],
              {
                transform: [
                  { rotate: `${minute * DEGREES_PER_MINUTE}deg` },
                  { translateY: -MARK_RADIUS },
                ],
              },
            ]}
          />
        ))}
        {nextTime !== null && (
          <DetailText maxFontSizeMultiplier={1.2}>{t('chime.next')}</DetailText>
        )}
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {nextTime === null ? t('common.off') : formatTime(nextTime)}
        </Text>
      </Halo>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dial: { alignItems: 'center', paddingVertical: 6 },
  mark: {
    position: 'absolute',
    width: 4,
    height: 4,
    borderRadius: 4,
    backgroundColor: colors.fieldBorder,
  },
  chimeMark: { width: 7, height: 16 },
  enabledMark: { backgroundColor: colors.accent },
}));
