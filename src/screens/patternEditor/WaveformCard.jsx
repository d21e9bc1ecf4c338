import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardContent, CardTitle } from '../../components/Card';
import { DetailText } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { getDurationMs, listPulses } from '../../domain/segments';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const MIN_SCALE_MS = 1000;

export function WaveformCard({ segments }) {
  const { t } = useTranslation();
  const { formatDuration } = useTimeFormat();
  const scaleMs = Math.max(getDurationMs(segments), MIN_SCALE_MS);
  return (
    <Card
      title={t('patternEditor.yourPattern')}
      accessory={
        <CardTitle isLiveRegion>
          {t('patternEditor.pulses', { count: listPulses(segments).length })}
        </CardTitle>
      }
    >
      <CardContent>
        <View accessible>
          <Waveform segments={segments} height={50} minScaleMs={MIN_SCALE_MS} />
        </View>
        <View style={styles.axis}>
          {[0, scaleMs / 2, scaleMs].map(timeMs => (
            <DetailText key={timeMs}>{formatDuration(timeMs)}</DetailText>
          ))}
        </View>
      </CardContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: -4,
  },
});
