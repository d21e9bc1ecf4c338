import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { DetailText } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';

export function ReadAloudRow({ rule, onChange }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { runTask } = useFeedback();
  const isSpeechEnabled = useStore(state => state.speech.enabled);
  const isSpeechAvailable = useStore(state => state.isSpeechAvailable);

  function handleChange(tts) {
    onChange({ tts });
    runTask(speech.refreshAvailability);
  }

  return (
    <SwitchRow
      icon="account-voice"
      title={t('speech.title')}
      isOn={rule.tts}
      onChange={handleChange}
    >
      {rule.tts && !isSpeechEnabled && (
        <DetailText color="warning">{t('appRule.speechOff')}</DetailText>
      )}
      {rule.tts && !isSpeechAvailable && (
        <DetailText color="warning">{t('speech.unavailable.title')}</DetailText>
      )}
    </SwitchRow>
  );
}
