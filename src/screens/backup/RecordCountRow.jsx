import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useStore } from '../../hooks/useRuntime';

export const BACKUP_LIST_ICONS = {
  appRules: 'view-grid',
  contactRules: 'account-heart',
  customPatterns: 'gesture-tap',
};

/** Shows how many records a slice has, beside `importedCount` when a backup is open. */
export function RecordCountRow({ sliceName, importedCount }) {
  const { t } = useTranslation();
  const currentCount = useStore(state => state[sliceName].length);
  const isImport = importedCount !== undefined;
  return (
    <Row
      icon={BACKUP_LIST_ICONS[sliceName]}
      title={t(`backup.included.${sliceName}`)}
      subtitle={
        isImport && t('backup.confirm.counts', { currentCount, importedCount })
      }
      value={!isImport && String(currentCount)}
    />
  );
}
