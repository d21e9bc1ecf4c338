import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConnectionDot } from '../../components/ConnectionDot';
import { StatusPill } from '../../components/StatusPill';
import { TabHeader } from '../../components/TabHeader';
import { Touchable } from '../../components/Touchable';
import { useConnectionState, useIsPremium } from '../../hooks/useRuntime';
import { PILL_RADIUS, TOUCH_TARGET } from '../../theme';
import { MuteButton } from './MuteButton';

function PremiumBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (
    <Touchable
      onPress={() => navigation.navigate('Premium')}
      style={styles.badge}
    >
      {isPremium ? (
        <StatusPill tone="warning" icon="star" label={t('premium.badge')} />
      ) : (
        <StatusPill
          tone="neutral"
          icon="star-outline"
          label={t('premium.upgrade')}
        />
      )}
    </Touchable>
  );
}

export function AppsHeader() {
  const { t } = useTranslation();
  const connectionState = useConnectionState();
  return (
    <TabHeader
      title={t('common.appName')}
      subtitle={t(`connection.${connectionState}.label`)}
      subtitleIcon={<ConnectionDot />}
    >
      <PremiumBadge />
      <MuteButton />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
