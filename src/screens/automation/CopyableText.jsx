import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../hooks/useStyles';
import { CONTROL_RADIUS } from '../../theme';

export function CopyableText({ text, subject = text }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="detail" color="accent" selectable style={styles.text}>
        {text}
      </Text>
      <CopyButton text={text} subject={subject} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 6,
    fontFamily: 'monospace',
    fontSize: 12,
  },
}));
