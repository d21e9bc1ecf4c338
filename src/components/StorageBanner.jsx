import { useTranslation } from 'react-i18next';
import { useServices, useStore } from '../hooks/useRuntime';
import { Banner } from './Banner';

function findStorageProblem(state) {
  if (state.hasStorageWriteError) {
    return 'writeFailed';
  }
  if (state.hasStorageReadError) {
    return 'readFailed';
  }
  return state.recoveryNotice.isVisible ? 'recovered' : null;
}

export function StorageBanner() {
  const { t } = useTranslation();
  const { persistence } = useServices();
  const problem = useStore(findStorageProblem);
  const dismissRecoveryNotice = useStore(state => state.dismissRecoveryNotice);
  if (problem === null) {
    return null;
  }
  const isRecovered = problem === 'recovered';
  return (
    <Banner
      tone={isRecovered ? 'warning' : 'error'}
      title={t(`storage.${problem}.title`)}
      message={t(`storage.${problem}.message`)}
      actionLabel={isRecovered ? t('common.ok') : t('common.retry')}
      onAction={isRecovered ? dismissRecoveryNotice : persistence.flushChanges}
    />
  );
}
