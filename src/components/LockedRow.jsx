import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from './IconTile';
import { Row } from './Row';

/** Stands in for the row of a premium feature, and opens Premium. */
export function LockedRow({ icon, title, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        // Android would flatten this view away, together with its label.
        <View collapsable={false} role="img" aria-label={t('premium.required')}>
          <IconTile icon="lock" tone="warning" size={28} isRound />
        </View>
      }
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
