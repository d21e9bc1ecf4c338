import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { SubjectHeader } from '../../components/SubjectHeader';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Touchable } from '../../components/Touchable';
import { PILL_RADIUS, TOUCH_TARGET } from '../../theme';

export function RuleHeader({ app, rule, onChange }) {
  const { t } = useTranslation();
  return (
    <SubjectHeader
      image={<AppIcon iconUri={app.iconUri} size={52} />}
      title={app.label}
      subtitle={rule.enabled ? t('appRule.on') : t('appRule.off')}
    >
      <Touchable
        role="switch"
        aria-label={t('appRule.enable')}
        aria-checked={rule.enabled}
        onPress={() => onChange({ enabled: !rule.enabled })}
        style={styles.switch}
      >
        <SwitchIndicator isOn={rule.enabled} />
      </Touchable>
    </SubjectHeader>
  );
}

const styles = StyleSheet.create({
  switch: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: PILL_RADIUS,
  },
});
