import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardContent } from '../../components/Card';
import { Row } from '../../components/Row';
import { OWN_PACKAGE_NAME } from '../../domain/notification';
import { useAlertSummary } from '../../hooks/useAlertSummary';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { StatusIcon } from './StatusIcon';

function StageRow({ isPassing = false, ...rowProps }) {
  return <Row leading={<StatusIcon isPassing={isPassing} />} {...rowProps} />;
}

function FailedStage({ stage, onFix }) {
  const { t } = useTranslation();
  return (
    <>
      <StageRow
        title={t(`setupCheck.report.${stage}.title`)}
        subtitle={t(`setupCheck.report.${stage}.message`)}
      />
      <CardContent>
        <Button label={t('setupCheck.report.openSettings')} onPress={onFix} />
      </CardContent>
    </>
  );
}

function AlertStages({ alert }) {
  const { t } = useTranslation();
  const summarizeAlert = useAlertSummary();
  return (
    <>
      <StageRow isPassing title={t('setupCheck.report.received')} />
      {alert.outcome !== 'suppressed' && (
        <StageRow isPassing title={t('setupCheck.report.notSuppressed')} />
      )}
      <StageRow
        isPassing={alert.reason === null}
        title={summarizeAlert(alert)}
        subtitle={alert.reason && t(`reasons.${alert.reason}.explanation`)}
      />
    </>
  );
}

export function TestReportSheet({ report: { stage, alert }, onClose }) {
  const { t } = useTranslation();
  const { access, apps } = useServices();
  const { runTask } = useFeedback();
  const wasPosted = stage !== 'permissionDenied';

  function openSettings() {
    onClose();
    runTask(
      wasPosted
        ? access.openAccessSettings
        : () => apps.openNotificationSettings(OWN_PACKAGE_NAME),
    );
  }

  return (
    <BottomSheet title={t('setupCheck.report.title')} onClose={onClose}>
      {wasPosted && (
        <StageRow isPassing title={t('setupCheck.report.posted')} />
      )}
      {stage === 'received' ? (
        <AlertStages alert={alert} />
      ) : (
        <FailedStage stage={stage} onFix={openSettings} />
      )}
    </BottomSheet>
  );
}
