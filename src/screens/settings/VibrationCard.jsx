import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { PatternPickerRow } from '../../components/PatternPickerRow';
import { SliderField } from '../../components/SliderField';
import { SwitchRow } from '../../components/SwitchRow';
import { DELAY_SEC_RANGE } from '../../domain/schemas';
import { useIsPremium } from '../../hooks/useRuntime';

export function VibrationCard({ settings, onChange }) {
  const { t } = useTranslation();
  const GlobalRuleRow = useIsPremium() ? SwitchRow : LockedRow;
  return (
    <Card title={t('common.vibration')}>
      <GlobalRuleRow
        title={t('settings.global.title')}
        subtitle={t('settings.global.subtitle')}
        isOn={settings.globalVibration}
        onChange={globalVibration => onChange({ globalVibration })}
      />
      {settings.globalVibration && (
        <PatternPickerRow
          title={t('settings.global.pattern')}
          patternId={settings.globalPatternId}
          onChange={globalPatternId => onChange({ globalPatternId })}
        />
      )}
      <SliderField
        label={t('settings.delay.title')}
        description={t('settings.delay.subtitle')}
        range={DELAY_SEC_RANGE}
        value={settings.delaySec}
        valueText={t('units.seconds', { value: settings.delaySec })}
        onChange={delaySec => onChange({ delaySec })}
      />
    </Card>
  );
}
