import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardContent } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Row } from '../../components/Row';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { BACKUP_LIST_ICONS, RecordCountRow } from './RecordCountRow';

export function ImportSheet({ content, onClose }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { showMessage } = useFeedback();

  function importBackup() {
    backup.importBackup(content);
    showMessage(t('backup.imported'));
    onClose();
  }

  return (
    <BottomSheet
      title={t('backup.confirm.title')}
      subtitle={t('common.cannotUndo')}
      onClose={onClose}
    >
      {Object.keys(BACKUP_LIST_ICONS).map(sliceName => (
        <RecordCountRow
          key={sliceName}
          sliceName={sliceName}
          importedCount={content[sliceName].length}
        />
      ))}
      <Row
        icon="cog"
        title={t('backup.included.settings')}
        subtitle={t('backup.confirm.settings')}
      />
      <CardContent>
        <Columns>
          <Button
            variant="outlined"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            variant="destructive"
            label={t('common.replace')}
            onPress={importBackup}
          />
        </Columns>
      </CardContent>
    </BottomSheet>
  );
}
