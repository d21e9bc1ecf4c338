import { StyleSheet, View } from 'react-native';
import { useIsLargeFont } from '../hooks/useIsLargeFont';
import { GUTTER } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { DetailText, Text } from './Text';
import { Touchable } from './Touchable';

/** One line of a card. With `onPress` it is a button, and ends in a chevron unless `trailing` is set. */
export function Row({
  icon,
  leading,
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  value,
  trailing,
  onPress,
  disabled,
  children,
  ...touchableProps
}) {
  const isLargeFont = useIsLargeFont();
  // A large font fits too few characters on a line to truncate it.
  const getLineLimit = lineCount => (isLargeFont ? undefined : lineCount);
  const hasChevron = trailing === undefined && onPress && !disabled;
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={disabled ? 'neutral' : 'accent'} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <Text
          variant="row"
          color={disabled ? 'secondaryText' : 'text'}
          numberOfLines={getLineLimit(titleLineCount)}
        >
          {title}
        </Text>
        {subtitle ? (
          <DetailText numberOfLines={getLineLimit(subtitleLineCount)}>
            {subtitle}
          </DetailText>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text
          color="secondaryText"
          numberOfLines={getLineLimit(1)}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-right" size={20} /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%', fontSize: 14 },
});
