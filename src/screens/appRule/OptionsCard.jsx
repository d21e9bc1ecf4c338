import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { SoundPickerRow } from '../../components/SoundPickerRow';
import { useIsAdvancedMode, useIsPremium } from '../../hooks/useRuntime';
import { ReadAloudRow } from './ReadAloudRow';
import { RepeatRow } from './RepeatRow';

export function OptionsCard({ rule, onChange }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isAdvancedMode = useIsAdvancedMode();
  return (
    <Card>
      <SoundPickerRow
        title={t('common.sound')}
        soundId={rule.soundId}
        onChange={soundId => onChange({ soundId })}
      />
      {isPremium && <RepeatRow rule={rule} onChange={onChange} />}
      {isAdvancedMode && <ReadAloudRow rule={rule} onChange={onChange} />}
      {!isPremium && <LockedRow icon="repeat" title={t('repeat.title')} />}
      {!isPremium && (
        <LockedRow icon="account-voice" title={t('speech.title')} />
      )}
      {!isPremium && (
        <LockedRow icon="filter-outline" title={t('keywords.title')} />
      )}
    </Card>
  );
}
