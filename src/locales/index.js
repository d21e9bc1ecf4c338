import de from './de.json';
import en from './en.json';

export const resources = {
  en: { translation: en },
  de: { translation: de },
};
