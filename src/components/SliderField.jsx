import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { GUTTER, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { DetailText, Text } from './Text';

/** A slider for `range`, `{ min, max }`, between two buttons that move it by one `step`. */
export function SliderField({
  label,
  description,
  range,
  step = 1,
  value,
  valueText,
  onChange,
}) {
  const { t } = useTranslation();
  const colors = useColors();

  function changeValue(newValue) {
    // Fractional steps accumulate floating-point error.
    const roundedValue = Number(newValue.toFixed(2));
    onChange(Math.min(Math.max(roundedValue, range.min), range.max));
  }

  return (
    <View style={styles.field}>
      <View style={styles.texts}>
        <View style={styles.row}>
          <Text variant="row" style={styles.label}>
            {label}
          </Text>
          <Text variant="button" color="accent" isLiveRegion>
            {valueText}
          </Text>
        </View>
        {description && <DetailText>{description}</DetailText>}
      </View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => changeValue(value - step)}
        />
        <Slider
          // Android's slider reads only the `accessibility` props, and the preview's only `aria-value`.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuenow={value}
          aria-valuetext={valueText}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          value={value}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          disabled={value >= range.max}
          onPress={() => changeValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 4, paddingTop: 12, paddingBottom: 4 },
  texts: { paddingHorizontal: GUTTER - 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  slider: { flex: 1, height: TOUCH_TARGET },
});
