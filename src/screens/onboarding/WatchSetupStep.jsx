import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConnectionState, useStore } from '../../hooks/useRuntime';
import { WatchSetupCards } from '../watchSetup/WatchSetupCards';
import { OnboardingStep } from './OnboardingStep';

export function WatchSetupStep() {
  const { t } = useTranslation();
  const completeOnboarding = useStore(state => state.completeOnboarding);
  const isConnected = useConnectionState() === 'connected';
  return (
    <OnboardingStep
      stepNumber={3}
      title={t('watchSetup.title')}
      message={t('onboarding.watchSetup.message')}
      footer={
        <Button
          variant={isConnected ? 'filled' : 'outlined'}
          label={
            isConnected ? t('common.done') : t('onboarding.watchSetup.skip')
          }
          onPress={completeOnboarding}
        />
      }
    >
      <WatchSetupCards />
    </OnboardingStep>
  );
}
