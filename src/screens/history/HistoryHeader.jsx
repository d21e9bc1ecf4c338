import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { useFeedback } from '../../hooks/useFeedback';
import { useStore } from '../../hooks/useRuntime';
import { AppFilterSheet } from './AppFilterSheet';
import { FilterChips } from './FilterChips';

export function HistoryHeader({ filter, onFilterChange, onClear }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const isEmpty = useStore(state => state.history.length === 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmClear() {
    requestConfirmation({
      title: t('history.clear.title'),
      message: t('history.clear.message'),
      confirmLabel: t('common.clear'),
      onConfirm: onClear,
    });
  }

  function filterByApp(packageName) {
    onFilterChange({ ...filter, packageName });
    setIsSheetOpen(false);
  }

  return (
    <>
      <TabHeader title={t('history.title')} subtitle={t('history.subtitle')}>
        {!isEmpty && (
          <>
            <IconButton
              isOutlined
              icon="filter-variant"
              label={t('history.filterByApp')}
              onPress={() => setIsSheetOpen(true)}
            />
            <IconButton
              isOutlined
              icon="delete-outline"
              label={t('history.clear.button')}
              onPress={confirmClear}
            />
          </>
        )}
      </TabHeader>
      {!isEmpty && (
        <FilterChips filter={filter} onFilterChange={onFilterChange} />
      )}
      {isSheetOpen && (
        <AppFilterSheet
          selectedPackageName={filter.packageName}
          onSelect={filterByApp}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
