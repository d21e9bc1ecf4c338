import { DetailText, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { parseTimeOfDay } from '../../domain/timeFormat';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useStyles';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { CONTROL_RADIUS } from '../../theme';

export function TimeField({ label, timeOfDay, onChange }) {
  const styles = useStyles();
  const { timePicker } = useServices();
  const { runTask } = useFeedback();
  const { formatTime } = useTimeFormat();
  const is24Hour = useStore(state => state.is24HourFormat);

  async function pickTime() {
    const pickedTime = await timePicker.pickTime({
      initialTime: timeOfDay,
      is24Hour,
    });
    if (pickedTime !== null) {
      onChange(pickedTime);
    }
  }

  return (
    <Touchable onPress={() => runTask(pickTime)} style={styles.field}>
      <DetailText>{label}</DetailText>
      <Text variant={is24Hour ? 'headline' : 'barTitle'}>
        {formatTime(parseTimeOfDay(timeOfDay))}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
}));
