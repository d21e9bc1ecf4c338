export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

function getPrimarySubtag(languageTag) {
  return languageTag.split('-')[0];
}

function findLanguage(languageTag) {
  return LANGUAGES.find(
    language => getPrimarySubtag(language) === getPrimarySubtag(languageTag),
  );
}

/** Resolves the setting `system` to the first supported one of `phoneLanguageTags`. */
export function resolveLanguage(languageSetting, phoneLanguageTags) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return phoneLanguageTags.map(findLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}
