import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { NewPatternTile } from '../../components/NewPatternTile';
import { PatternPicker } from '../../components/PatternPicker';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TestButton } from '../../components/TestButton';
import { getAppRule } from '../../domain/appRules';
import { useApp } from '../../hooks/useApp';
import {
  useEffectiveState,
  useIsAdvancedMode,
  useServices,
  useStore,
} from '../../hooks/useRuntime';
import { KeywordCard } from './KeywordCard';
import { OptionsCard } from './OptionsCard';
import { RuleHeader } from './RuleHeader';
import { SourceAppCard } from './SourceAppCard';
import { TargetCard } from './TargetCard';

export function AppRuleScreen({ route }) {
  const { packageName } = route.params;
  const { t } = useTranslation();
  const { playback } = useServices();
  const app = useApp(packageName);
  const appRules = useEffectiveState(state => state.appRules);
  const updateAppRule = useStore(state => state.updateAppRule);
  const isAdvancedMode = useIsAdvancedMode();
  const rule = getAppRule(appRules, packageName);
  const updateRule = changes => updateAppRule(app, changes);

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={<TestButton playTest={() => playback.testAppRule(packageName)} />}
    >
      <RuleHeader app={app} rule={rule} onChange={updateRule} />
      <Card title={t('common.vibration')}>
        <CardContent>
          <PatternPicker
            patternId={rule.patternId}
            target={rule.target}
            noPatternLabel={rule.soundId !== null && t('appRule.soundOnly')}
            onChange={patternId => updateRule({ patternId })}
          >
            <NewPatternTile />
          </PatternPicker>
        </CardContent>
      </Card>
      <TargetCard rule={rule} onChange={updateRule} />
      <OptionsCard rule={rule} onChange={updateRule} />
      {isAdvancedMode && <KeywordCard rule={rule} onChange={updateRule} />}
      <SourceAppCard app={app} rule={rule} onChange={updateRule} />
    </ScrollScreen>
  );
}
