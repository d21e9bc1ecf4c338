import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { StepList } from '../../components/StepList';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';

export function InstallCard() {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { showMessage } = useFeedback();
  const [openStore, isOpening] = useTask(async () => {
    const isOpen = await watch.openStore();
    showMessage(
      isOpen
        ? t('watchSetup.install.storeOpened')
        : t('watchSetup.install.storeFailed'),
    );
  });
  return (
    <Card title={t('watchSetup.install.title')}>
      <CardContent>
        <StepList
          steps={[
            t('watchSetup.install.pairStep'),
            t('watchSetup.install.installStep'),
            t('watchSetup.install.waitStep'),
          ]}
        />
        <Button
          variant="outlined"
          icon="google-play"
          label={t('watchSetup.install.openStore')}
          isBusy={isOpening}
          onPress={openStore}
        />
      </CardContent>
    </Card>
  );
}
