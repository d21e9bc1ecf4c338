import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { SliderField } from '../../components/SliderField';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { DetailText } from '../../components/Text';
import { listEnabledAppRules } from '../../domain/appRules';
import { SPEECH_RATE_RANGE } from '../../domain/schemas';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';

export function SpeechScreen({ navigation }) {
  const { t } = useTranslation();
  const { speech: speechService } = useServices();
  const { runTask } = useFeedback();
  const speech = useStore(state => state.speech);
  const updateSpeech = useStore(state => state.updateSpeech);
  const isSpeechAvailable = useStore(state => state.isSpeechAvailable);
  const appCount = useStore(
    state =>
      listEnabledAppRules(state.appRules).filter(rule => rule.tts).length,
  );

  useEffect(() => {
    runTask(speechService.refreshAvailability);
  }, [runTask, speechService]);

  return (
    <ScrollScreen
      header={<StackHeader title={t('speech.title')} />}
      footer={
        <Button
          icon="play"
          label={t('speech.playSample')}
          onPress={() => runTask(speechService.speakSample)}
        />
      }
    >
      {!isSpeechAvailable && (
        <Banner
          tone="warning"
          title={t('speech.unavailable.title')}
          message={t('speech.unavailable.message')}
        />
      )}
      <Card>
        <SwitchRow
          icon="account-voice"
          title={t('speech.title')}
          subtitle={t('speech.enableHint')}
          isOn={speech.enabled}
          onChange={enabled => updateSpeech({ enabled })}
        />
      </Card>
      <Card title={t('speech.content')}>
        <Row
          title={t('speech.apps.title')}
          subtitle={
            appCount > 0
              ? t('speech.apps.summary', { count: appCount })
              : t('speech.apps.none')
          }
          onPress={() => navigation.popTo('Tabs', { screen: 'Apps' })}
        />
        <SwitchRow
          title={t('speech.calls.title')}
          subtitle={t('speech.calls.subtitle')}
          isOn={speech.readCalls}
          onChange={readCalls => updateSpeech({ readCalls })}
        />
      </Card>
      <Card title={t('speech.voice')}>
        <SliderField
          label={t('speech.rate')}
          range={SPEECH_RATE_RANGE}
          step={0.1}
          value={speech.rate}
          valueText={t('units.factor', { value: speech.rate })}
          onChange={rate => updateSpeech({ rate })}
        />
        <SwitchRow
          title={t('speech.shake.title')}
          subtitle={t('speech.shake.subtitle')}
          isOn={speech.shakeControl}
          onChange={shakeControl => updateSpeech({ shakeControl })}
        />
      </Card>
      <DetailText>{t('speech.note')}</DetailText>
    </ScrollScreen>
  );
}
