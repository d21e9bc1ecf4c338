import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { CardContent } from '../../components/Card';
import { ExactAlarmBanner } from '../../components/ExactAlarmBanner';
import { Row } from '../../components/Row';
import { SliderField } from '../../components/SliderField';
import {
  REPEAT_COUNT_RANGE,
  REPEAT_INTERVAL_SEC_RANGE,
} from '../../domain/schemas';
import { repeatsWithAlarm } from '../../domain/setupChecks';

export function RepeatRow({ rule, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRepeating = rule.repeatCount > 0;
  const countText = isRepeating
    ? t('repeat.times', { count: rule.repeatCount })
    : t('common.off');
  const intervalText = t('units.seconds', { value: rule.repeatIntervalSec });
  return (
    <>
      <Row
        icon="repeat"
        title={t('repeat.title')}
        subtitle={isRepeating && t('repeat.every', { interval: intervalText })}
        value={countText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('repeat.title')}
          subtitle={t('repeat.subtitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <SliderField
            label={t('repeat.count')}
            range={REPEAT_COUNT_RANGE}
            value={rule.repeatCount}
            valueText={countText}
            onChange={repeatCount => onChange({ repeatCount })}
          />
          <SliderField
            label={t('repeat.interval')}
            range={REPEAT_INTERVAL_SEC_RANGE}
            step={5}
            value={rule.repeatIntervalSec}
            valueText={intervalText}
            onChange={repeatIntervalSec => onChange({ repeatIntervalSec })}
          />
          {repeatsWithAlarm(rule) && (
            <CardContent>
              <ExactAlarmBanner message={t('repeat.mayBeLate')} />
            </CardContent>
          )}
        </BottomSheet>
      )}
    </>
  );
}
