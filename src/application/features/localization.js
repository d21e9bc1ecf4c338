import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, resolveLanguage } from '../../domain/language';
import { resources } from '../../locales';

/** Returns the i18next instance, which follows the language setting and the phone. */
export function startLocalization({ adapters, store, dispatcher }) {
  const { deviceInfo } = adapters;
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    // Asynchronous initialization uses setTimeout.
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  function applyLocale() {
    const language = resolveLanguage(
      store.getState().settings.language,
      deviceInfo.getLanguageTags(),
    );
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
    store.setState({ language, is24HourFormat: deviceInfo.is24HourFormat() });
  }

  applyLocale();
  // Not a state handler: the stored language must apply before the first queued event.
  store.subscribe((state, previousState) => {
    if (state.settings.language !== previousState.settings.language) {
      applyLocale();
    }
  });
  dispatcher.addEventHandler(['appResumed'], applyLocale);

  return i18n;
}
