import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardContent } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowWaveform } from '../../components/Waveform';
import { useAlertSummary } from '../../hooks/useAlertSummary';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useEffectiveState } from '../../hooks/useRuntime';
import { findEventDestination } from './findEventDestination';
import { OUTCOME_TONES, useEventDescription } from './useEventDescription';

const OUTCOME_ICONS = {
  played: 'check',
  suppressed: 'bell-off-outline',
  failed: 'alert-circle-outline',
};

export function EventSheet({ event, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useDayFormat();
  const summarizeAlert = useAlertSummary();
  const { title, pattern, patternName, soundName } = useEventDescription(event);
  const screenName = useEffectiveState(state =>
    findEventDestination(event, state),
  );
  const { at, source, packageName, contactKey, target, outcome, reason } =
    event;

  function openDestination() {
    onClose();
    navigation.navigate(screenName, { packageName, contactKey });
  }

  return (
    <BottomSheet
      title={title}
      subtitle={formatDayAndTime(at)}
      onClose={onClose}
    >
      <Row
        leading={
          <IconTile
            icon={OUTCOME_ICONS[outcome]}
            tone={OUTCOME_TONES[outcome]}
          />
        }
        title={summarizeAlert({ outcome, reason, device: target })}
        subtitle={
          reason
            ? t(`reasons.${reason}.explanation`)
            : t(`history.causes.${source}`)
        }
      />
      {patternName && (
        <Row
          icon="vibrate"
          title={patternName}
          subtitle={t('common.vibration')}
          trailing={pattern && <RowWaveform segments={pattern.segments} />}
        />
      )}
      {soundName && (
        <Row icon="music-note" title={soundName} subtitle={t('common.sound')} />
      )}
      <CardContent>
        <Button
          label={t(`history.open.${screenName}`)}
          onPress={openDestination}
        />
      </CardContent>
    </BottomSheet>
  );
}
