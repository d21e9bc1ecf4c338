import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider } from './components/FeedbackProvider';
import { RuntimeContext, useServices, useStore } from './hooks/useRuntime';
import { Navigation } from './navigation/Navigation';
import { THEMES } from './theme';

function useIsLightTheme() {
  const appearance = useStore(state => state.settings.appearance);
  const systemAppearance = useColorScheme();
  return (appearance === 'system' ? systemAppearance : appearance) === 'light';
}

function ThemedApp({ ConfirmDialog }) {
  const { apps } = useServices();
  const isLight = useIsLightTheme();
  const theme = isLight ? THEMES.light : THEMES.dark;

  useEffect(() => {
    apps.loadApps();
  }, [apps]);

  return (
    <PaperProvider theme={theme.paper}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      <FeedbackProvider ConfirmDialog={ConfirmDialog}>
        <Navigation theme={theme.navigation} />
      </FeedbackProvider>
    </PaperProvider>
  );
}

/** Until the store is hydrated, the window's splash colour stays visible. */
function HydrationGate({ children }) {
  return useStore(state => state.isHydrated) ? children : null;
}

/** `ConfirmDialog` is a prop because its library does not load in the browser preview. */
export function App({ runtime, ConfirmDialog }) {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.getI18n()}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <HydrationGate>
              <ThemedApp ConfirmDialog={ConfirmDialog} />
            </HydrationGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
