import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** Asks before the screen closes while `hasUnsavedWork`. `message` says what would be lost. */
export function useDiscardConfirmation(hasUnsavedWork, message) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  usePreventRemove(hasUnsavedWork, ({ data }) =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
