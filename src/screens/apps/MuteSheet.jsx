import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { CardDivider } from '../../components/Card';
import { Row } from '../../components/Row';
import { createMute } from '../../domain/mute';
import { useCurrentMinute } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useRuntime';
import { useTimeFormat } from '../../hooks/useTimeFormat';

function MuteOption({ icon, title, durationMin, onMuted }) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const muteAlerts = useStore(state => state.muteAlerts);
  const { until } = createMute(durationMin, useCurrentMinute());

  function handlePress() {
    muteAlerts({ durationMin });
    onMuted();
  }

  return (
    <Row
      icon={icon}
      title={title}
      value={until && t('mute.until', { time: formatTime(until) })}
      trailing={null}
      onPress={handlePress}
    />
  );
}

export function MuteSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('mute.title')}
      subtitle={t('mute.subtitle')}
      onClose={onClose}
    >
      <MuteOption
        icon="timer-outline"
        title={t('mute.quarterHour')}
        durationMin={15}
        onMuted={onClose}
      />
      <CardDivider />
      <MuteOption
        icon="clock-outline"
        title={t('mute.oneHour')}
        durationMin={60}
        onMuted={onClose}
      />
      <CardDivider />
      <MuteOption
        icon="bell-off-outline"
        title={t('mute.indefinitely')}
        durationMin={null}
        onMuted={onClose}
      />
    </BottomSheet>
  );
}
