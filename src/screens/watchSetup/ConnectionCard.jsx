import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { CONNECTION_TONES } from '../../components/ConnectionDot';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useConnectionState, useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';

const REFRESH_INTERVAL_MS = 3000;

export function ConnectionCard() {
  const { t } = useTranslation();
  const { playback, watch } = useServices();
  const connectionState = useConnectionState();
  const [testTone, setTestTone] = useState(null);
  const [startTest, isTesting] = useTask(async () => {
    setTestTone(null);
    const { outcome } = await playback.testWatch();
    setTestTone(outcome === 'played' ? 'success' : 'error');
  });

  // A watch without the companion app connects without any event.
  useEffect(() => {
    const intervalId = setInterval(
      watch.refreshConnectionState,
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [watch]);

  return (
    <Card title={t('watchSetup.test.title')} aria-live="polite">
      <Row
        leading={
          <IconTile icon="watch" tone={CONNECTION_TONES[connectionState]} />
        }
        title={t(`connection.${connectionState}.label`)}
        subtitle={t(`connection.${connectionState}.detail`)}
      />
      <CardContent>
        <Button
          icon="vibrate"
          label={t('watchSetup.test.button')}
          isBusy={isTesting}
          onPress={startTest}
        />
        {testTone && (
          <Banner
            tone={testTone}
            title={t(`watchSetup.test.${testTone}.title`)}
            message={t(`watchSetup.test.${testTone}.message`)}
          />
        )}
      </CardContent>
    </Card>
  );
}
