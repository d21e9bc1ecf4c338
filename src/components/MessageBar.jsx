import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { GUTTER } from '../theme';

const MESSAGE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 8000;

/**
 * Shows `message`, which is `{ id, text, onUndo }` or null. It stays mounted,
 * because KeyboardAvoidingView does not detect a keyboard that is already open.
 */
export function MessageBar({ message, onDismiss }) {
  const { t } = useTranslation();
  // Under a custom theme, Paper does not read this setting itself.
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={message.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
          action={
            message.onUndo && {
              label: t('common.undo'),
              onPress: message.onUndo,
            }
          }
          onDismiss={onDismiss}
          theme={{ animation }}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // The margin clears the tab bar and a screen's footer button.
  wrapper: { position: 'relative', marginBottom: 72 },
  snackbar: { marginHorizontal: GUTTER },
});
