import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { partitionApps, searchApps } from '../../domain/appList';
import {
  useEffectiveState,
  useServices,
  useStore,
} from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useStyles';
import { AppRow } from './AppRow';
import { NoRulesCard } from './NoRulesCard';

const getAppKey = app => app.packageName;
const renderAppRow = ({ packageName, label, iconUri }) => (
  <AppRow packageName={packageName} label={label} iconUri={iconUri} />
);

function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <EmptyState
      illustration={<ActivityIndicator size="large" color={colors.accent} />}
      title={t('apps.loading')}
    />
  );
}

function LoadErrorState() {
  const { t } = useTranslation();
  const { apps } = useServices();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('apps.loadFailed.title')}
      message={t('apps.loadFailed.message')}
      actionLabel={t('common.retry')}
      onAction={apps.loadApps}
    />
  );
}

export function AppList({ query, onClearQuery }) {
  const { t } = useTranslation();
  const apps = useStore(state => state.apps);
  const appsStatus = useStore(state => state.appsStatus);
  const appRules = useStore(state => state.appRules);
  const language = useStore(state => state.language);
  const isGlobalRuleOn = useEffectiveState(
    state => state.settings.globalVibration,
  );
  const { configuredApps, otherApps } = useMemo(
    () => partitionApps({ apps, appRules }, language),
    [apps, appRules, language],
  );

  if (appsStatus !== 'loaded') {
    return appsStatus === 'loading' ? <LoadingState /> : <LoadErrorState />;
  }
  const hasRules = configuredApps.length > 0;
  return (
    <CardList
      sections={[
        {
          key: 'configured',
          title: t('apps.configured'),
          data: searchApps(configuredApps, query),
        },
        {
          key: 'other',
          title: hasRules ? t('apps.other') : t('apps.all'),
          note: isGlobalRuleOn && t('apps.blockHint'),
          data: searchApps(otherApps, query),
        },
      ]}
      keyExtractor={getAppKey}
      renderRow={renderAppRow}
      header={!hasRules && !isGlobalRuleOn && query === '' && <NoRulesCard />}
      emptyState={
        <EmptyState
          icon="magnify-close"
          title={t('apps.noMatch.title')}
          message={t('apps.noMatch.message')}
          actionLabel={t('apps.noMatch.action')}
          onAction={onClearQuery}
        />
      }
    />
  );
}
