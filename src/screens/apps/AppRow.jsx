import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { RowWaveform } from '../../components/Waveform';
import { findAppRule } from '../../domain/appRules';
import { useFeedback } from '../../hooks/useFeedback';
import { usePattern } from '../../hooks/usePatterns';
import {
  useHasWatch,
  useEffectiveState,
  useStore,
} from '../../hooks/useRuntime';
import { useSound } from '../../hooks/useSounds';

/** Returns the `subtitle` and `trailing` props that show what the app's notifications play. */
function useRuleSummary(rule, globalPatternId) {
  const { t } = useTranslation();
  const pattern = usePattern(rule?.enabled ? rule.patternId : globalPatternId);
  const sound = useSound(rule?.soundId);
  const hasWatch = useHasWatch();

  if (rule?.enabled) {
    const target =
      rule.target === 'phoneWhenDisconnected' && !hasWatch
        ? 'phone'
        : rule.target;
    const names = [pattern?.name, sound?.name, t(`targets.${target}.label`)];
    return {
      subtitle: names.filter(Boolean).slice(0, 2).join(' · '),
      trailing: pattern ? (
        <RowWaveform segments={pattern.segments} />
      ) : undefined,
    };
  }
  if (pattern === null) {
    return { subtitle: t('common.off') };
  }
  if (rule?.blocked) {
    return {
      subtitle: t('common.off'),
      trailing: (
        <StatusPill tone="error" icon="cancel" label={t('apps.blocked')} />
      ),
    };
  }
  return {
    subtitle: `${pattern.name} · ${t('apps.globalRule')}`,
    trailing: <RowWaveform segments={pattern.segments} color="inactive" />,
  };
}

export const AppRow = memo(function AppRowContent({
  packageName,
  label,
  iconUri,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const updateAppRule = useStore(state => state.updateAppRule);
  const rule = useEffectiveState(state =>
    findAppRule(state.appRules, packageName),
  );
  const globalPatternId = useEffectiveState(({ settings }) =>
    settings.globalVibration ? settings.globalPatternId : null,
  );
  const summary = useRuleSummary(rule, globalPatternId);

  function toggleBlocked() {
    const app = { packageName, label };
    const { blocked = false, enabled = false } = rule ?? {};
    updateAppRule(app, { blocked: !blocked });
    showMessage(
      blocked
        ? t('apps.unblockedMessage', { label })
        : t('apps.blockedMessage', { label }),
      {
        onUndo: () => updateAppRule(app, { blocked, enabled }),
      },
    );
  }

  return (
    <Row
      leading={<AppIcon iconUri={iconUri} />}
      title={label}
      titleLineCount={1}
      subtitleLineCount={1}
      onPress={() => navigation.navigate('AppRule', { packageName })}
      onLongPress={globalPatternId === null ? undefined : toggleBlocked}
      {...summary}
    />
  );
});
