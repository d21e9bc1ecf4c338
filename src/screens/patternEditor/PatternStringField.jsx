import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../components/CopyButton';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';

export function PatternStringField({ draft, error }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { runTask, showMessage } = useFeedback();

  async function pasteText() {
    const text = await clipboard.getText();
    if (text.trim() === '') {
      showMessage(t('patternEditor.string.clipboardEmpty'));
    } else {
      draft.replaceText(text);
    }
  }

  // It keeps the text keyboard, because some numeric keypads have no comma.
  return (
    <TextField
      label={t('patternEditor.string.label')}
      placeholder="0,400,200,400"
      hint={t('patternEditor.string.hint')}
      autoCapitalize="none"
      value={draft.text}
      error={error}
      onChangeText={draft.typeText}
    >
      <CopyButton text={draft.text} subject={t('patternEditor.string.label')} />
      <IconButton
        icon="content-paste"
        color="secondaryText"
        label={t('patternEditor.string.paste')}
        onPress={() => runTask(pasteText)}
      />
    </TextField>
  );
}
