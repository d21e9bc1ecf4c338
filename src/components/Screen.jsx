import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../hooks/useStyles';
import { CARD_GAP, GUTTER, TOUCH_TARGET } from '../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ScrollArea } from './ScrollArea';
import { StorageBanner } from './StorageBanner';

const MIN_BODY_HEIGHT = 96;

/** A header or footer. It scrolls only when a large font or a low window leaves no room for the body. */
function PinnedArea({ style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.pinnedArea}
      contentContainerStyle={style}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of a screen whose `children` scroll by themselves. `header` and `footer` stay in place. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* In edge-to-edge mode, Android does not resize the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <PinnedArea style={styles.header}>
          {header}
          <StorageBanner />
        </PinnedArea>
        <View style={styles.body}>{children}</View>
        {footer && <PinnedArea style={styles.footer}>{footer}</PinnedArea>}
      </KeyboardAvoidingView>
      {!isAboveTabBar && <DoubleTapGuard />}
    </View>
  );
}

/** A screen of cards in one scroll view. */
export function ScrollScreen({ children, ...screenProps }) {
  const styles = useStyles();
  return (
    <Screen {...screenProps}>
      <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinnedArea: { flexGrow: 0, minHeight: TOUCH_TARGET },
  body: { flex: 1, minHeight: MIN_BODY_HEIGHT },
  header: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 10,
  },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: CARD_GAP,
  },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: GUTTER,
  },
}));
