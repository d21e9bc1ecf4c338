import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, CardContent, CardTitle } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { DetailText } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useStore } from '../../hooks/useRuntime';
import { CopyableText } from './CopyableText';

export function AccessCard() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { enabled, token } = useStore(state => state.automation);
  const setAutomationEnabled = useStore(state => state.setAutomationEnabled);
  const regenerateToken = useStore(state => state.regenerateAutomationToken);

  function confirmRegeneration() {
    requestConfirmation({
      title: t('automation.token.replaceTitle'),
      message: t('automation.token.replaceMessage'),
      confirmLabel: t('common.replace'),
      onConfirm: regenerateToken,
    });
  }

  return (
    <Card>
      <SwitchRow
        icon="robot"
        title={t('automation.enable')}
        subtitle={t('automation.subtitle')}
        isOn={enabled}
        onChange={setAutomationEnabled}
      />
      {enabled && (
        <CardContent>
          <CardTitle>{t('automation.token.title')}</CardTitle>
          <CopyableText text={token} subject={t('automation.token.title')} />
          <DetailText>{t('automation.token.hint')}</DetailText>
          <Button
            variant="outlined"
            icon="refresh"
            label={t('automation.token.regenerate')}
            onPress={confirmRegeneration}
          />
        </CardContent>
      )}
    </Card>
  );
}
