import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardContent } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Halo } from '../../components/Halo';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { DetailText } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { getPreset } from '../../domain/patterns';
import { useServices } from '../../hooks/useRuntime';

const PRIVACY_ICONS = {
  account: 'shield-lock',
  messages: 'message-lock',
  contacts: 'account-lock',
  google: 'google-play',
};

export function AboutScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <ScrollScreen header={<StackHeader title={t('about.title')} />}>
      <View>
        <EmptyState
          illustration={
            <Halo size={120}>
              <Halo size={92}>
                <Waveform
                  segments={getPreset('heartbeat').segments}
                  width={60}
                  height={22}
                  minScaleMs={0}
                />
              </Halo>
            </Halo>
          }
          title={t('common.appName')}
          message={t('about.version', { version: deviceInfo.getAppVersion() })}
        />
      </View>
      <Card title={t('about.privacy.title')}>
        {Object.entries(PRIVACY_ICONS).map(([topic, icon]) => (
          <Row
            key={topic}
            icon={icon}
            title={t(`about.privacy.${topic}.title`)}
            subtitle={t(`about.privacy.${topic}.message`)}
          />
        ))}
      </Card>
      <Card title={t('about.credits.title')}>
        <CardContent>
          <DetailText>{t('about.credits.message')}</DetailText>
        </CardContent>
      </Card>
    </ScrollScreen>
  );
}
