import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { isMuted } from '../../domain/mute';
import { useClockValue, useCurrentMinute } from '../../hooks/useClockValue';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useStore } from '../../hooks/useRuntime';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { MuteSheet } from './MuteSheet';

function useIsMuted() {
  const mute = useStore(state => state.mute);
  return useClockValue(now => isMuted(mute, now));
}

function useMuteEndText() {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const { formatDayAndTime } = useDayFormat();
  const until = useStore(state => state.mute.until);
  const now = useCurrentMinute();
  if (until === null) {
    return t('mute.untilTurnedOff');
  }
  // An automation command can mute for several days.
  const endsWithinDay = until - now < millisecondsInDay;
  return t('mute.until', {
    time: endsWithinDay ? formatTime(until) : formatDayAndTime(until),
  });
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
  const muteEndText = useMuteEndText();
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
      message={muteEndText}
      actionLabel={t('mute.unmute')}
      onAction={unmuteAlerts}
    />
  );
}
