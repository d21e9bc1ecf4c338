import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, resolveLanguage } from '../../domain/language';
import { resources } from '../../locales';

function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    // Asynchronous initialization uses setTimeout.
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Follows the language setting and the phone's language and clock format. */
export function startLocalization({ adapters, store, dispatcher }) {
  const { deviceInfo } = adapters;
  let i18n = null;

  /** Creates the i18next instance on first use, so that it does not delay the first vibration. */
  function getI18n() {
    i18n ??= createI18n(store.getState().language);
    return i18n;
  }

  function applyLocale() {
    const language = resolveLanguage(
      store.getState().settings.language,
      deviceInfo.getLanguageTags(),
    );
    if (language !== store.getState().language) {
      i18n?.changeLanguage(language);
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

  return { getI18n, translateText: (key, values) => getI18n().t(key, values) };
}
