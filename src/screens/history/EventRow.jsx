import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { DetailText } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ArrivalHighlight } from './ArrivalHighlight';
import { OUTCOME_TONES, useEventDescription } from './useEventDescription';

const SOURCE_ICONS = {
  chime: 'clock-outline',
  disconnect: 'bluetooth-off',
  automation: 'robot',
  test: 'vibrate',
};

export const EventRow = memo(function EventRowContent({ event, onSelect }) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const { app, title, sourceNote, patternName, soundName } =
    useEventDescription(event);
  const { at, source, target, outcome, reason } = event;
  const details = [
    sourceNote,
    patternName ?? soundName,
    t(`targets.${target}.label`),
  ];
  return (
    <View>
      <ArrivalHighlight eventTime={at} />
      <Row
        leading={
          app ? (
            <AppIcon iconUri={app.iconUri} />
          ) : (
            <IconTile icon={SOURCE_ICONS[source]} />
          )
        }
        title={title}
        titleLineCount={1}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <View style={styles.result}>
            <StatusPill
              tone={OUTCOME_TONES[outcome]}
              label={t(`outcomes.${outcome}`)}
            />
            <DetailText>{formatTime(at)}</DetailText>
          </View>
        }
        onPress={() => onSelect(event)}
      >
        {reason && (
          <DetailText color={outcome === 'failed' ? 'error' : 'warning'}>
            {t(`reasons.${reason}.label`)}
          </DetailText>
        )}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 4 },
});
