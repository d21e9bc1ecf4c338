import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useStore } from '../../hooks/useRuntime';

/** Returns a function that deletes a contact rule and offers Undo. */
export function useContactDeletion() {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const saveContactRule = useStore(state => state.saveContactRule);
  const deleteContactRule = useStore(state => state.deleteContactRule);
  return function deleteWithUndo(rule) {
    deleteContactRule(rule.contactKey);
    showMessage(t('contacts.removed', { name: rule.displayName }), {
      onUndo: () => saveContactRule(rule),
    });
  };
}
