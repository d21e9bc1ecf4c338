import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardContent } from '../../components/Card';
import { Text } from '../../components/Text';
import { LANGUAGE_NAMES } from '../../domain/language';
import { APPEARANCES } from '../../domain/schemas';
import { createStylesHook, useColors } from '../../hooks/useStyles';
import { CONTROL_RADIUS, TEXT_VARIANTS, TOUCH_TARGET } from '../../theme';
import { ChoiceField } from './ChoiceField';

function LanguageField({ language, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const labelsByValue = {
    system: t('settings.language.system'),
    ...LANGUAGE_NAMES,
  };
  return (
    <CardContent>
      <Text variant="row">{t('settings.language.title')}</Text>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={t('settings.language.title')}
          mode="dropdown"
          dropdownIconColor={colors.secondaryText}
          selectedValue={language}
          onValueChange={onChange}
          style={[styles.item, styles.picker]}
        >
          {Object.entries(labelsByValue).map(([value, label]) => (
            <Picker.Item
              key={value}
              value={value}
              label={label}
              style={styles.item}
            />
          ))}
        </Picker>
      </View>
    </CardContent>
  );
}

export function DisplayCard({ settings, onChange }) {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.display')}>
      <LanguageField
        language={settings.language}
        onChange={language => onChange({ language })}
      />
      <ChoiceField
        label={t('settings.appearance.title')}
        options={APPEARANCES}
        getOptionLabel={appearance => t(`settings.appearance.${appearance}`)}
        value={settings.appearance}
        onChange={appearance => onChange({ appearance })}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  picker: { minHeight: TOUCH_TARGET, borderWidth: 0 },
  item: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    backgroundColor: colors.background,
  },
}));
