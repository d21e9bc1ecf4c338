import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { IconButton } from './IconButton';
import { ScrollArea } from './ScrollArea';
import { DetailText, Text } from './Text';

const ENTRANCE_OFFSET = 120;

const SheetCountContext = createContext(null);

/** Draws sheets above `children`, and hides `children` from TalkBack while one is open. */
export function BottomSheetHost({ children }) {
  const styles = useStyles();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={
            openSheetCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.host}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetCountContext>
  );
}

/** A sheet that is open for as long as it is mounted. */
export function BottomSheet({ title, subtitle, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = useContext(SheetCountContext);
  const { hideMessage } = useFeedback();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);

  // An earlier message would cover the sheet.
  useEffect(hideMessage, [hideMessage]);

  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);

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
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + 12 },
            entranceStyle,
          ]}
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
    </Portal>
  );
}

const useStyles = createStylesHook(colors => ({
  host: { flex: 1 },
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
