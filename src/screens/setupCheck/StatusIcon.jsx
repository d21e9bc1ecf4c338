import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';

export function StatusIcon({ isPassing }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={isPassing ? t('setupCheck.passing') : t('setupCheck.failing')}
    >
      {isPassing ? (
        <Icon name="check-circle" size={24} color="success" />
      ) : (
        <Icon name="alert-circle" size={24} color="warning" />
      )}
    </View>
  );
}
