import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useFeedback } from '../../hooks/useFeedback';
import { useEffectiveState, useServices } from '../../hooks/useRuntime';

export function SourceAppCard({ app, rule, onChange }) {
  const { t } = useTranslation();
  const { apps } = useServices();
  const { runTask } = useFeedback();
  const isGlobalRuleOn = useEffectiveState(
    state => state.settings.globalVibration,
  );
  return (
    <Card>
      <Row
        icon="bell-cog-outline"
        title={t('appRule.sourceSettings.title')}
        subtitle={t('appRule.sourceSettings.subtitle')}
        trailing={<Icon name="open-in-new" size={18} />}
        onPress={() =>
          runTask(() => apps.openNotificationSettings(app.packageName))
        }
      />
      {isGlobalRuleOn && (
        <SwitchRow
          icon="cancel"
          title={t('appRule.block.title')}
          subtitle={t('appRule.block.subtitle')}
          isOn={rule.blocked}
          onChange={blocked => onChange({ blocked })}
        />
      )}
    </Card>
  );
}
