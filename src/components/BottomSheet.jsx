import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../hooks/useFeedback';
import { createStylesHook } from '../hooks/useStyles';
import { GUTTER } from '../theme';
import { useSheetRegistration } from './BottomSheetHost';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { ScrollArea } from './ScrollArea';
import { DetailText, Text } from './Text';

const ENTRANCE_OFFSET = 120;

/** A sheet that is open for as long as it is mounted. */
export function BottomSheet({ title, subtitle, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { hideMessage } = useFeedback();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);

  // The keyboard or an earlier message would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
    hideMessage();
  }, [hideMessage]);

  // The sheet is drawn above every screen, so it would cover the next one.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  useSheetRegistration();

  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + 12,
  };
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, safeAreaPadding, entranceStyle]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="barTitle" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle && <DetailText>{subtitle}</DetailText>}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollArea>{children}</ScrollArea>
        </Animated.View>
      </Modal>
      <DoubleTapGuard />
    </Portal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { maxHeight: '90%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 10,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  titles: { flex: 1, gap: 2, paddingTop: 12, paddingBottom: 6 },
}));
