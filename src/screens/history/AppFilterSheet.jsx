import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { BottomSheet } from '../../components/BottomSheet';
import { RadioRow } from '../../components/RadioRow';
import { listHistoryPackageNames } from '../../domain/history';
import { useApp } from '../../hooks/useApp';
import { useStore } from '../../hooks/useRuntime';

function AppChoice({ packageName, ...radioProps }) {
  const { label, iconUri } = useApp(packageName);
  return (
    <RadioRow
      leading={<AppIcon iconUri={iconUri} />}
      title={label}
      {...radioProps}
    />
  );
}

export function AppFilterSheet({ selectedPackageName, onSelect, onClose }) {
  const { t } = useTranslation();
  const history = useStore(state => state.history);
  return (
    <BottomSheet title={t('history.filterByApp')} onClose={onClose}>
      <RadioRow
        icon="apps"
        title={t('apps.all')}
        isSelected={selectedPackageName === null}
        onPress={() => onSelect(null)}
      />
      {listHistoryPackageNames(history).map(packageName => (
        <AppChoice
          key={packageName}
          packageName={packageName}
          isSelected={packageName === selectedPackageName}
          onPress={() => onSelect(packageName)}
        />
      ))}
    </BottomSheet>
  );
}
