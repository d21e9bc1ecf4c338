import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { SwitchRow } from '../../components/SwitchRow';
import { getQuietDurationMin } from '../../domain/quietHours';
import { useStore } from '../../hooks/useRuntime';
import { GUTTER } from '../../theme';
import { TimeField } from './TimeField';

function describeDuration(durationMin, t) {
  if (durationMin === 0) {
    return t('settings.quietHours.sameTimes');
  }
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  const parts = [
    hours > 0 && t('units.hours', { count: hours }),
    minutes > 0 && t('units.minutes', { count: minutes }),
  ];
  return t('settings.quietHours.duration', {
    duration: parts.filter(Boolean).join(' '),
  });
}

export function QuietTimeCard({ settings, onChange }) {
  const { t } = useTranslation();
  const setQuietHoursEnabled = useStore(state => state.setQuietHoursEnabled);
  const isOn = settings.quietStart !== null && settings.quietEnd !== null;
  return (
    <Card title={t('settings.quietTime')}>
      <View>
        <SwitchRow
          title={t('settings.quietHours.title')}
          subtitle={
            isOn
              ? describeDuration(getQuietDurationMin(settings), t)
              : t('settings.quietHours.subtitle')
          }
          isOn={isOn}
          onChange={setQuietHoursEnabled}
        />
        {isOn && (
          <View style={styles.times}>
            <Columns>
              <TimeField
                label={t('settings.quietHours.from')}
                timeOfDay={settings.quietStart}
                onChange={quietStart => onChange({ quietStart })}
              />
              <TimeField
                label={t('settings.quietHours.until')}
                timeOfDay={settings.quietEnd}
                onChange={quietEnd => onChange({ quietEnd })}
              />
            </Columns>
          </View>
        )}
      </View>
      <SwitchRow
        title={t('settings.dnd.title')}
        subtitle={t('settings.dnd.subtitle')}
        isOn={settings.respectDnd}
        onChange={respectDnd => onChange({ respectDnd })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
