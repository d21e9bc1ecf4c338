import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStylesHook, useColors } from '../hooks/useStyles';
import { CONTROL_RADIUS, TEXT_VARIANTS, TOUCH_TARGET } from '../theme';
import { CardTitle } from './Card';
import { Icon } from './Icon';
import { DetailText } from './Text';

/** A labelled input with its `error` or `hint` below it. `children` are buttons inside it. */
export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  children,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <CardTitle aria-hidden>{label}</CardTitle>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          cursorColor={colors.accent}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, icon && styles.inputAfterIcon]}
          {...inputProps}
        />
        {children}
      </View>
      {error && (
        <DetailText color="error" role="alert" isLiveRegion>
          {error}
        </DetailText>
      )}
      {hint && !error && <DetailText>{hint}</DetailText>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: 8,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: 10 },
}));
