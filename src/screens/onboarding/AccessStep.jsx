import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { OnboardingStep } from './OnboardingStep';
import { WatchIllustration } from './WatchIllustration';

/** Granting access replaces this step, so it sees a return from the settings only after a denial. */
export function AccessStep() {
  const { t } = useTranslation();
  const { access, appLifecycle } = useServices();
  const { runTask } = useFeedback();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(
    () => appLifecycle.subscribeToResume(() => setIsDenied(hasOpenedSettings)),
    [appLifecycle, hasOpenedSettings],
  );

  function openSettings() {
    setHasOpenedSettings(true);
    runTask(access.openAccessSettings);
  }

  return (
    <OnboardingStep
      stepNumber={1}
      illustration={<WatchIllustration />}
      title={t('onboarding.access.title')}
      message={t('onboarding.access.message')}
      footer={
        <>
          {isDenied && (
            <Banner
              tone="error"
              title={t('onboarding.access.deniedTitle')}
              message={t('onboarding.access.deniedMessage')}
            />
          )}
          <Button label={t('onboarding.access.allow')} onPress={openSettings} />
        </>
      }
    >
      <Card>
        <Row
          icon="shield-lock"
          title={t('onboarding.access.privacyTitle')}
          subtitle={t('onboarding.access.privacyMessage')}
        />
      </Card>
    </OnboardingStep>
  );
}
