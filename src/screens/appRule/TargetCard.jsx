import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DetailText } from '../../components/Text';
import { TARGETS } from '../../domain/schemas';
import { useHasWatch } from '../../hooks/useRuntime';

export function TargetCard({ rule, onChange }) {
  const { t } = useTranslation();
  const hasWatch = useHasWatch();
  return (
    <Card title={t('appRule.playOn')}>
      <CardContent>
        <SegmentedControl
          label={t('appRule.playOn')}
          options={TARGETS}
          getOptionLabel={target => t(`targets.${target}.label`)}
          value={rule.target}
          onChange={target => onChange({ target })}
        />
        {rule.target === 'watch' && !hasWatch ? (
          <DetailText color="warning">{t('appRule.noWatchWarning')}</DetailText>
        ) : (
          <DetailText>{t(`targets.${rule.target}.detail`)}</DetailText>
        )}
      </CardContent>
    </Card>
  );
}
