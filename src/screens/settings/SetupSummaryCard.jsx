import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useSetupChecks } from '../../hooks/useSetupChecks';

export function SetupSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failingChecks } = useSetupChecks();
  const isReady = failingChecks.length === 0;
  return (
    <Card>
      <Row
        leading={
          isReady ? (
            <IconTile icon="check" tone="success" />
          ) : (
            <IconTile icon="alert" tone="warning" />
          )
        }
        title={t('setupCheck.title')}
        subtitle={
          isReady
            ? t('setupCheck.ready')
            : t('setupCheck.problems', { count: failingChecks.length })
        }
        onPress={() => navigation.navigate('SetupCheck')}
      />
    </Card>
  );
}
