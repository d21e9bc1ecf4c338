import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStore } from '../../hooks/useRuntime';
import { OnboardingStep } from './OnboardingStep';
import { WatchIllustration } from './WatchIllustration';

export function WatchQuestionStep({ navigation }) {
  const { t } = useTranslation();
  const completeOnboarding = useStore(state => state.completeOnboarding);
  return (
    <OnboardingStep
      stepNumber={2}
      illustration={<WatchIllustration />}
      title={t('onboarding.watchQuestion.title')}
      message={t('onboarding.watchQuestion.message')}
      footer={
        <>
          <Button
            icon="watch"
            label={t('onboarding.watchQuestion.yes')}
            onPress={() => navigation.navigate('WatchSetupStep')}
          />
          <Button
            variant="outlined"
            icon="cellphone"
            label={t('onboarding.watchQuestion.no')}
            onPress={completeOnboarding}
          />
        </>
      }
    />
  );
}
