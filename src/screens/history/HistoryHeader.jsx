import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { OUTCOMES } from '../../domain/schemas';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useStore } from '../../hooks/useRuntime';
import { AppFilterSheet } from './AppFilterSheet';

function FilterChips({ filter, onFilterChange }) {
  const { t } = useTranslation();
  const { label } = useApp(filter.packageName);
  return (
    <View style={styles.chips}>
      {[null, ...OUTCOMES].map(outcome => (
        <Chip
          key={String(outcome)}
          role="radio"
          aria-checked={outcome === filter.outcome}
          label={
            outcome === null
              ? t('history.allOutcomes')
              : t(`outcomes.${outcome}`)
          }
          isSelected={outcome === filter.outcome}
          onPress={() => onFilterChange({ ...filter, outcome })}
        />
      ))}
      {filter.packageName !== null && (
        <Chip
          label={label}
          aria-label={t('history.removeAppFilter', { label })}
          isSelected
          trailingIcon="close"
          onPress={() => onFilterChange({ ...filter, packageName: null })}
        />
      )}
    </View>
  );
}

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

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -4,
  },
});
