import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { WatchSetupCards } from './WatchSetupCards';

export function WatchSetupScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('watchSetup.title')} />}>
      <WatchSetupCards />
    </ScrollScreen>
  );
}
