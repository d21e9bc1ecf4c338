import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { PatternPickerRow } from '../../components/PatternPickerRow';
import { SliderField } from '../../components/SliderField';
import { SwitchRow } from '../../components/SwitchRow';
import { VOLUME_MODES, VOLUME_RANGE } from '../../domain/schemas';
import { useIsPremium } from '../../hooks/useRuntime';
import { ChoiceField } from './ChoiceField';

export function WatchAlertsCard({ settings, onChange }) {
  const { t } = useTranslation();
  const DisconnectPatternRow = useIsPremium() ? PatternPickerRow : LockedRow;
  return (
    <Card title={t('settings.watchAlerts')}>
      <SwitchRow
        title={t('settings.disconnect.title')}
        subtitle={t('settings.disconnect.subtitle')}
        isOn={settings.disconnectAlert}
        onChange={disconnectAlert => onChange({ disconnectAlert })}
      />
      {settings.disconnectAlert && (
        <DisconnectPatternRow
          title={t('settings.disconnect.pattern')}
          patternId={settings.disconnectPatternId}
          onChange={disconnectPatternId => onChange({ disconnectPatternId })}
        />
      )}
      <ChoiceField
        label={t('settings.volume.title')}
        options={VOLUME_MODES}
        getOptionLabel={mode => t(`settings.volume.${mode}`)}
        value={settings.volumeMode}
        onChange={volumeMode => onChange({ volumeMode })}
      />
      {settings.volumeMode === 'custom' && (
        <SliderField
          label={t('settings.volume.level')}
          range={VOLUME_RANGE}
          step={5}
          value={settings.volume}
          valueText={t('units.percent', { value: settings.volume })}
          onChange={volume => onChange({ volume })}
        />
      )}
    </Card>
  );
}
