import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { DetailText } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { BACKUP_LIST_ICONS, RecordCountRow } from './RecordCountRow';
import { ImportSheet } from './ImportSheet';

const EXCLUDED_ICONS = {
  sounds: 'music-note-off',
  premium: 'star-outline',
  history: 'history',
};

export function BackupScreen() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { showMessage } = useFeedback();
  // With a slice unread, an export would be incomplete and an import could not replace it.
  const hasStorageReadError = useStore(state => state.hasStorageReadError);
  const [readResult, setReadResult] = useState(null);
  const [readBackup, isReading] = useTask(async () =>
    setReadResult(await backup.readBackup()),
  );
  const [exportBackup, isExporting] = useTask(async () => {
    setReadResult(null);
    if (await backup.exportBackup()) {
      showMessage(t('backup.exported'));
    }
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.title')} />}
      footer={
        <>
          {readResult?.error && (
            <Banner
              tone="error"
              title={t(`backup.errors.${readResult.error}`, {
                path: readResult.path,
              })}
              message={t('backup.unchanged')}
            />
          )}
          {hasStorageReadError && (
            <DetailText isCentered>{t('backup.unavailable')}</DetailText>
          )}
          <Columns>
            <Button
              variant="outlined"
              icon="tray-arrow-down"
              label={t('backup.import')}
              disabled={hasStorageReadError}
              isBusy={isReading}
              onPress={readBackup}
            />
            <Button
              icon="tray-arrow-up"
              label={t('backup.export')}
              disabled={hasStorageReadError}
              isBusy={isExporting}
              onPress={exportBackup}
            />
          </Columns>
        </>
      }
    >
      <DetailText>{t('backup.description')}</DetailText>
      <Card title={t('backup.included.title')}>
        {Object.keys(BACKUP_LIST_ICONS).map(sliceName => (
          <RecordCountRow key={sliceName} sliceName={sliceName} />
        ))}
        <Row icon="cog" title={t('backup.included.settings')} />
      </Card>
      <Card title={t('backup.excluded.title')}>
        {Object.entries(EXCLUDED_ICONS).map(([topic, icon]) => (
          <Row
            key={topic}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={t(`backup.excluded.${topic}.title`)}
            subtitle={t(`backup.excluded.${topic}.subtitle`)}
          />
        ))}
      </Card>
      {readResult?.content && (
        <ImportSheet
          content={readResult.content}
          onClose={() => setReadResult(null)}
        />
      )}
    </ScrollScreen>
  );
}
