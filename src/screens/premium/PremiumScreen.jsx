import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { usePurchase } from './usePurchase';

const FEATURE_ICONS = {
  patterns: 'gesture-tap',
  contacts: 'account-heart',
  sounds: 'music-note',
  repeats: 'repeat',
  speech: 'account-voice',
  automation: 'widgets',
  global: 'apps',
};

const STATUS_BANNERS = {
  unlocked: { tone: 'success' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  cancelled: { tone: 'accent' },
  notOwned: { tone: 'accent' },
  unavailable: { tone: 'error' },
};

export function PremiumScreen({ navigation }) {
  const { t } = useTranslation();
  const { price, status, buyPremium, isBuying, restorePurchase, isRestoring } =
    usePurchase();
  const canBuy = status !== 'unlocked' && status !== 'pending';
  return (
    <ScrollScreen
      header={
        <StackHeader isModal>
          {status !== 'unlocked' && (
            <Button
              variant="link"
              label={t('premium.restore')}
              isBusy={isRestoring}
              onPress={restorePurchase}
            />
          )}
        </StackHeader>
      }
      footer={
        <>
          {status && (
            <Banner
              {...STATUS_BANNERS[status]}
              title={t(`premium.status.${status}.title`)}
              message={t(`premium.status.${status}.message`)}
            />
          )}
          {canBuy ? (
            <Button
              label={
                price ? `${t('premium.buy')} · ${price}` : t('premium.buy')
              }
              isBusy={isBuying}
              onPress={buyPremium}
            />
          ) : (
            <Button
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <View style={styles.introduction}>
        <IconTile icon="star" tone="warning" size={68} isRound />
        <Text variant="display" role="heading" isCentered>
          {t('premium.title')}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('premium.subtitle')}
        </Text>
      </View>
      <Card>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <Row
            key={feature}
            icon={icon}
            title={t(`premium.features.${feature}.title`)}
            subtitle={t(`premium.features.${feature}.subtitle`)}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, paddingBottom: 6 },
});
