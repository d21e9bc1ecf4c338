import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import {
  useIsAdvancedMode,
  useIsPremium,
  useStore,
} from '../../hooks/useRuntime';

function LockedScreen(props) {
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState {...props} />
    </ScrollScreen>
  );
}

export function PremiumGate({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (isPremium) {
    return children;
  }
  return (
    <LockedScreen
      icon="lock"
      title={t('premium.required')}
      message={t('premium.valuesKept')}
      actionLabel={t('premium.learnMore')}
      onAction={() => navigation.navigate('Premium')}
    />
  );
}

export function AdvancedModeGate({ children }) {
  const { t } = useTranslation();
  const isAdvancedMode = useIsAdvancedMode();
  const updateSettings = useStore(state => state.updateSettings);
  if (isAdvancedMode) {
    return children;
  }
  return (
    <PremiumGate>
      <LockedScreen
        icon="tune-vertical"
        title={t('advancedMode.required')}
        message={t('advancedMode.subtitle')}
        actionLabel={t('advancedMode.turnOn')}
        onAction={() => updateSettings({ advancedMode: true })}
      />
    </PremiumGate>
  );
}
