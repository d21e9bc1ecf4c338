import { resources } from '../../src/locales';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, keyPrefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? {
          key: keyPrefix + name.replace(PLURAL_SUFFIX, ''),
          pluralCategory: name.match(PLURAL_SUFFIX)?.[1] ?? null,
          text: value,
        }
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

/** Returns one entry per string of `language`. Plural forms share their `key`. */
export function listMessages(language) {
  return flattenMessages(resources[language].translation, '');
}

/** Returns the distinct keys of `language`, without plural suffixes. */
export function listKeys(language) {
  return [...new Set(listMessages(language).map(({ key }) => key))];
}

/** Returns the elements of `keys` that `language` does not define. */
export function listUndefinedKeys(language, keys) {
  const definedKeys = new Set(listKeys(language));
  return keys.filter(key => !definedKeys.has(key));
}
