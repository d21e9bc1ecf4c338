import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices, useStore } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { StatusIcon } from './StatusIcon';

function FixButton({ checkId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access, power } = useServices();
  const openWatchSetup = () => navigation.navigate('WatchSetup');
  const fixesByCheckId = {
    access: access.openAccessSettings,
    listener: access.reconnectListener,
    exactAlarms: power.openExactAlarmSettings,
    battery: power.openBatterySettings,
    watchConnection: openWatchSetup,
    companionApp: openWatchSetup,
  };
  const [startFix, isFixing] = useTask(fixesByCheckId[checkId]);
  return (
    <Button
      variant="link"
      label={t('common.fix')}
      aria-label={`${t('common.fix')}: ${t(`setupCheck.checks.${checkId}.title`)}`}
      isBusy={isFixing}
      onPress={startFix}
    />
  );
}

export function CheckRow({ check: { id, isPassing } }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDayFormat();
  const lastNotificationTime = useStore(state =>
    id === 'listener' && isPassing ? state.lastNotificationTime : null,
  );
  const isNarrow = useIsNarrowWindow();
  const fixButton = !isPassing && <FixButton checkId={id} />;
  return (
    <Row
      leading={<StatusIcon isPassing={isPassing} />}
      title={t(`setupCheck.checks.${id}.title`)}
      subtitle={
        lastNotificationTime === null
          ? t(`setupCheck.checks.${id}.${isPassing ? 'passing' : 'failing'}`)
          : t('setupCheck.lastNotification', {
              time: formatDayAndTime(lastNotificationTime),
            })
      }
      trailing={!isNarrow && fixButton}
    >
      {isNarrow && fixButton && (
        <View style={styles.belowText}>{fixButton}</View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  belowText: { alignItems: 'flex-start', marginLeft: -8, marginBottom: -10 },
});
