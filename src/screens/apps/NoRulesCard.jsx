import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Waveform } from '../../components/Waveform';
import { getPreset } from '../../domain/patterns';

const ILLUSTRATED_PATTERNS = ['heartbeat', 'urgent', 'rising'].map(getPreset);

export function NoRulesCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        illustration={
          <View style={styles.waveforms}>
            {ILLUSTRATED_PATTERNS.map(({ id, segments }, index) => (
              <Waveform
                key={id}
                segments={segments}
                color={index === 0 ? 'accent' : 'fieldBorder'}
                width={150}
                height={16}
                minScaleMs={0}
              />
            ))}
          </View>
        }
        title={t('apps.noRules.title')}
        message={t('apps.noRules.message')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  waveforms: { gap: 8 },
});
