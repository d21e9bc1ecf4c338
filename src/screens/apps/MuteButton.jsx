import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useStore } from '../../hooks/useRuntime';
import { MuteSheet } from './MuteSheet';
import { useIsMuted } from './useIsMuted';

export function MuteButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unmuteAlerts = useStore(state => state.unmuteAlerts);
  const isMuted = useIsMuted();
  return (
    <>
      <IconButton
        isOutlined
        icon={isMuted ? 'bell-off' : 'bell-outline'}
        color={isMuted ? 'warning' : 'text'}
        label={isMuted ? t('mute.turnOff') : t('mute.turnOn')}
        onPress={isMuted ? unmuteAlerts : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MuteSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
