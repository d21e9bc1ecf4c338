import { AppState, Linking } from 'react-native';

/** Each subscribe method returns its unsubscribe function. */
export const appLifecycle = {
  /** Calls `listener` each time the Activity resumes. */
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },

  /** Resolves to the URL that started the current Activity, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener` with each URL that is delivered to a running Activity. */
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
