import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';

export function AccessBanner() {
  const { t } = useTranslation();
  const { access } = useServices();
  const { runTask } = useFeedback();
  const isAccessGranted = useStore(state => state.isAccessGranted);
  if (isAccessGranted) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={t('apps.accessOff.title')}
      message={t('apps.accessOff.message')}
      actionLabel={t('common.fix')}
      onAction={() => runTask(access.openAccessSettings)}
    />
  );
}
