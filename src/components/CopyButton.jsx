import { useTranslation } from 'react-i18next';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useRuntime';
import { IconButton } from './IconButton';

/** Copies `text`. `subject` names it for TalkBack. */
export function CopyButton({ text, subject }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showMessage } = useFeedback();

  function copyText() {
    clipboard.setText(text);
    showMessage(t('common.copied'));
  }

  return (
    <IconButton
      icon="content-copy"
      color="secondaryText"
      label={t('common.copy', { subject })}
      disabled={text === ''}
      onPress={copyText}
    />
  );
}
