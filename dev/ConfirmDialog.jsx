import { useEffect, useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Modal, Portal, Text, useTheme } from 'react-native-paper';

function DialogContent({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const { colors } = useTheme();
  const dialogRef = useRef(null);
  const messageId = useId();

  useEffect(() => {
    dialogRef.current.focus();
  }, []);

  return (
    <View
      ref={dialogRef}
      role="alertdialog"
      aria-modal
      aria-label={title}
      aria-describedby={messageId}
      tabIndex={-1}
      style={[
        styles.dialog,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Text style={styles.title}>{title}</Text>
      <Text
        id={messageId}
        style={[styles.message, { color: colors.onSurfaceVariant }]}
      >
        {message}
      </Text>
      <View style={styles.actions}>
        <Button
          textColor={colors.onSurface}
          style={styles.button}
          contentStyle={styles.buttonContent}
          labelStyle={styles.buttonLabel}
          onPress={onCancel}
        >
          {cancelLabel}
        </Button>
        <Button
          textColor={colors.error}
          style={styles.button}
          contentStyle={styles.buttonContent}
          labelStyle={styles.buttonLabel}
          onPress={onConfirm}
        >
          {confirmLabel}
        </Button>
      </View>
    </View>
  );
}

/** Stands in for src/components/ConfirmDialog, whose library does not load in a browser. */
export function ConfirmDialog({ isVisible, ...contentProps }) {
  // Portals stack in mount order, so mounting late keeps the dialog above an open sheet.
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={contentProps.onCancel}
        contentContainerStyle={styles.container}
      >
        <DialogContent {...contentProps} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: 24, borderRadius: 16 },
  dialog: {
    gap: 8,
    padding: 20,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: 16,
    outlineStyle: 'none',
  },
  title: { fontFamily: 'Inter-SemiBold', fontSize: 18, lineHeight: 24 },
  message: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 22 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 4,
    marginRight: -10,
  },
  button: { borderRadius: 10 },
  buttonContent: { minHeight: 48 },
  buttonLabel: { fontFamily: 'Inter-SemiBold', fontSize: 15 },
});
