import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { endsWithinDay } from '../../domain/mute';
import { useCurrentMinute } from '../../hooks/useClockValue';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useStore } from '../../hooks/useRuntime';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useIsMuted } from './useIsMuted';

function useMuteEndText() {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const { formatDay } = useDayFormat();
  const until = useStore(state => state.mute.until);
  const now = useCurrentMinute();
  if (until === null) {
    return t('mute.untilTurnedOff');
  }
  const time = formatTime(until);
  return endsWithinDay(until, now)
    ? t('mute.until', { time })
    : t('mute.untilDay', { day: formatDay(until), time });
}

export function MuteBanner() {
  const { t } = useTranslation();
  const muteEndText = useMuteEndText();
  const unmuteAlerts = useStore(state => state.unmuteAlerts);
  const isMuted = useIsMuted();
  if (!isMuted) {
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
