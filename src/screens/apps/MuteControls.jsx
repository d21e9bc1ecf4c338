import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { CardDivider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { createMute, isMuted } from '../../domain/mute';
import { useClockValue, useCurrentMinute } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useRuntime';
import { useTimeFormat } from '../../hooks/useTimeFormat';

function useIsMuted() {
  const mute = useStore(state => state.mute);
  return useClockValue(now => isMuted(mute, now));
}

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

function MuteSheet({ onClose }) {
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

export function MuteButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unmuteAlerts = useStore(state => state.unmuteAlerts);
  const isMutedNow = useIsMuted();
  return (
    <>
      <IconButton
        isOutlined
        icon={isMutedNow ? 'bell-off' : 'bell-outline'}
        color={isMutedNow ? 'warning' : 'text'}
        label={isMutedNow ? t('mute.turnOff') : t('mute.turnOn')}
        onPress={isMutedNow ? unmuteAlerts : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MuteSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function MuteBanner() {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const until = useStore(state => state.mute.until);
  const unmuteAlerts = useStore(state => state.unmuteAlerts);
  const isMutedNow = useIsMuted();
  if (!isMutedNow) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('mute.muted')}
      message={
        until === null
          ? t('mute.untilTurnedOff')
          : t('mute.until', { time: formatTime(until) })
      }
      actionLabel={t('mute.unmute')}
      onAction={unmuteAlerts}
    />
  );
}
