import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { ExactAlarmBanner } from '../../components/ExactAlarmBanner';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StepList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useStyles';
import { CARD_RADIUS } from '../../theme';

const WIDGET_STATES = [
  { state: 'active', icon: 'vibrate', tone: 'accent' },
  { state: 'muted', icon: 'bell-off', tone: 'warning' },
];

function WidgetPreview() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('widget.previewLabel')}
      style={styles.wallpaper}
    >
      {WIDGET_STATES.map(({ state, icon, tone }) => (
        <Card key={state}>
          <Row
            leading={<IconTile icon={icon} tone={tone} isRound />}
            title={t(`widget.content.${state}.title`)}
            subtitle={t(`widget.content.${state}.subtitle`)}
          />
        </Card>
      ))}
    </View>
  );
}

export function WidgetScreen() {
  const { t } = useTranslation();
  const { widget } = useServices();
  const { runTask, showMessage } = useFeedback();

  async function addWidget() {
    if (!(await widget.requestPin())) {
      showMessage(t('widget.pinUnsupported'));
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('widget.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('widget.add')}
          onPress={() => runTask(addWidget)}
        />
      }
    >
      <WidgetPreview />
      <Text color="secondaryText" isCentered>
        {t('widget.description')}
      </Text>
      <ExactAlarmBanner message={t('widget.mayBeLate')} />
      <Card title={t('widget.manual.title')}>
        <CardContent>
          <StepList
            steps={[
              t('widget.manual.holdStep'),
              t('widget.manual.findStep'),
              t('widget.manual.dragStep'),
            ]}
          />
        </CardContent>
      </Card>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  wallpaper: {
    gap: 12,
    paddingHorizontal: '14%',
    paddingVertical: 36,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.tabIndicator,
  },
}));
