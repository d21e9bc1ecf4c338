import Dialog from 'react-native-dialog';
import { createStylesHook, useColors } from '../hooks/useStyles';
import { TEXT_VARIANTS } from '../theme';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Dialog.Container
      visible
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
      contentStyle={styles.dialog}
      footerStyle={styles.footer}
    >
      <Dialog.Title role="heading" style={styles.title}>
        {title}
      </Dialog.Title>
      <Dialog.Description style={styles.message}>{message}</Dialog.Description>
      <Dialog.Button
        role="button"
        label={cancelLabel}
        color={colors.accent}
        onPress={onCancel}
        style={styles.button}
      />
      <Dialog.Button
        role="button"
        label={confirmLabel}
        color={colors.error}
        onPress={onConfirm}
        style={styles.button}
      />
    </Dialog.Container>
  );
}

const useStyles = createStylesHook(colors => ({
  dialog: { borderRadius: 24, backgroundColor: colors.card },
  title: { ...TEXT_VARIANTS.barTitle, color: colors.text },
  message: { ...TEXT_VARIANTS.body, color: colors.secondaryText },
  footer: { flexWrap: 'wrap' },
  button: {
    ...TEXT_VARIANTS.button,
    paddingHorizontal: 12,
    paddingVertical: 14,
    textTransform: 'none',
  },
}));
