import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../hooks/useRuntime';
import { createStylesHook } from '../hooks/useStyles';
import { Button } from './Button';
import { TILE_MIN_HEIGHT } from './PatternTile';

export function NewPatternTile() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      icon={isPremium ? 'plus' : 'lock'}
      label={t('patterns.new')}
      accessibilityHint={isPremium ? undefined : t('premium.required')}
      onPress={() =>
        navigation.navigate(isPremium ? 'PatternEditor' : 'Premium')
      }
      style={styles.tile}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: TILE_MIN_HEIGHT,
    gap: 4,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
}));
