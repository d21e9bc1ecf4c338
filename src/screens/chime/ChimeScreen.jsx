import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { ExactAlarmBanner } from '../../components/ExactAlarmBanner';
import { PatternPickerRow } from '../../components/PatternPickerRow';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { CHIME_INTERVALS_MIN } from '../../domain/schemas';
import { useChimeSummary } from '../../hooks/useChimeSummary';
import { useStore } from '../../hooks/useRuntime';
import { ChimeDial } from './ChimeDial';

export function ChimeScreen() {
  const { t } = useTranslation();
  const chime = useStore(state => state.chime);
  const updateChime = useStore(state => state.updateChime);
  const summary = useChimeSummary();
  return (
    <ScrollScreen header={<StackHeader title={t('chime.title')} />}>
      <ChimeDial chime={chime} />
      <Card>
        <SwitchRow
          icon="clock-outline"
          title={t('chime.title')}
          subtitle={summary}
          isOn={chime.enabled}
          onChange={enabled => updateChime({ enabled })}
        />
      </Card>
      {chime.enabled && <ExactAlarmBanner message={t('chime.mayBeLate')} />}
      <Card title={t('chime.interval')}>
        <CardContent>
          <SegmentedControl
            label={t('chime.interval')}
            options={CHIME_INTERVALS_MIN}
            getOptionLabel={value => t('units.shortMinutes', { value })}
            value={chime.intervalMin}
            onChange={intervalMin => updateChime({ intervalMin })}
          />
        </CardContent>
      </Card>
      <Card>
        <PatternPickerRow
          title={t('common.vibration')}
          patternId={chime.patternId}
          onChange={patternId => updateChime({ patternId })}
        />
        <SwitchRow
          title={t('chime.obeyQuiet.title')}
          subtitle={t('chime.obeyQuiet.subtitle')}
          isOn={chime.obeyQuiet}
          onChange={obeyQuiet => updateChime({ obeyQuiet })}
        />
      </Card>
    </ScrollScreen>
  );
}
