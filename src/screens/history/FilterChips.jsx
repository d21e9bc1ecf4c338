import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { OUTCOMES } from '../../domain/schemas';
import { useApp } from '../../hooks/useApp';
import { GUTTER } from '../../theme';

export function FilterChips({ filter, onFilterChange }) {
  const { t } = useTranslation();
  const { label } = useApp(filter.packageName);
  return (
    <View style={styles.filters}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...OUTCOMES].map(outcome => (
          <Chip
            key={String(outcome)}
            role="radio"
            aria-checked={outcome === filter.outcome}
            label={
              outcome === null
                ? t('history.allOutcomes')
                : t(`outcomes.${outcome}`)
            }
            isSelected={outcome === filter.outcome}
            onPress={() => onFilterChange({ ...filter, outcome })}
          />
        ))}
      </ScrollView>
      {filter.packageName !== null && (
        <View style={styles.chips}>
          <Chip
            label={label}
            aria-label={t('history.removeAppFilter', { label })}
            isSelected
            trailingIcon="close"
            onPress={() => onFilterChange({ ...filter, packageName: null })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen.
  filters: { marginHorizontal: -GUTTER, marginVertical: -4 },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER },
});
