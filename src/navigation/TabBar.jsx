import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../hooks/useStyles';
import { PILL_RADIUS } from '../theme';

const TABS = {
  Apps: { icon: 'view-grid', labelKey: 'apps.tab' },
  Customize: { icon: 'tune', labelKey: 'customize.title' },
  History: { icon: 'history', labelKey: 'history.title' },
  Settings: { icon: 'cog', labelKey: 'settings.title' },
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, safeAreaPadding]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon name={TABS[name].icon} color={color} />
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(TABS[name].labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 10,
  },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.tabIndicator },
  label: { fontSize: 12, lineHeight: 16 },
}));
