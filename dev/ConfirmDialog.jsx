import { useEffect, useId, useRef } from 'react';
import { View } from 'react-native';
import { Modal } from 'react-native-paper';
import { Text } from '../src/components/Text';
import { Touchable } from '../src/components/Touchable';
import { createStylesHook } from '../src/hooks/useStyles';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../src/theme';

function DialogButton({ label, color, onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Text variant="button" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Stands in for src/components/ConfirmDialog, whose library does not load in a browser. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const dialogRef = useRef(null);
  const messageId = useId();

  useEffect(() => {
    dialogRef.current?.focus();
  }, []);

  return (
    <Modal
      visible
      onDismiss={onCancel}
      contentContainerStyle={styles.container}
    >
      <View
        ref={dialogRef}
        role="alertdialog"
        aria-modal
        aria-label={title}
        aria-describedby={messageId}
        tabIndex={-1}
        style={styles.dialog}
      >
        <Text variant="barTitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text id={messageId} color="secondaryText">
          {message}
        </Text>
        <View style={styles.actions}>
          <DialogButton label={cancelLabel} color="accent" onPress={onCancel} />
          <DialogButton
            label={confirmLabel}
            color="error"
            onPress={onConfirm}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    marginHorizontal: 24,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  dialog: { gap: 10, padding: 24, paddingBottom: 12, outlineStyle: 'none' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -12,
  },
  button: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: CONTROL_RADIUS,
  },
}));
