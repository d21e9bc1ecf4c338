import { DEFAULT_LANGUAGE, LANGUAGES } from '../../src/domain/language';
import { PRESET_PATTERNS } from '../../src/domain/patterns';
import { BUILT_IN_SOUNDS } from '../../src/domain/sounds';
import { foldCase } from '../../src/domain/text';
import { resources } from '../../src/locales';
import {
  listKeys,
  listMessages,
  listUndefinedKeys,
} from '../../test/locales/messages';

const PLACEHOLDER = /{{.*?}}/g;

const englishMessages = listMessages(DEFAULT_LANGUAGE);

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

function listPluralForms(messages) {
  return messages
    .filter(({ pluralCategory }) => pluralCategory !== null)
    .map(({ key, pluralCategory }) => `${key}_${pluralCategory}`);
}

it('bundles exactly the supported languages', () => {
  expect(new Set(Object.keys(resources))).toEqual(new Set(LANGUAGES));
});

describe.each(LANGUAGES)('locale %s', language => {
  it('has exactly the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedForms = englishMessages
      .filter(({ pluralCategory }) => pluralCategory !== null)
      .flatMap(({ key }) =>
        pluralCategories.map(category => `${key}_${category}`),
      );

    const actualForms = listPluralForms(listMessages(language));

    expect(new Set(actualForms)).toEqual(new Set(expectedForms));
  });

  it('has no empty string', () => {
    const emptyMessages = listMessages(language).filter(
      ({ text }) => text.trim() === '',
    );

    expect(emptyMessages).toEqual([]);
  });

  it('names every preset', () => {
    const keys = PRESET_PATTERNS.map(({ id }) => `presets.${id}`);

    expect(listUndefinedKeys(language, keys)).toEqual([]);
  });

  // Automation commands select a pattern by its case-folded name.
  it('gives each preset a distinct name', () => {
    const { presets } = resources[language].translation;
    const names = Object.values(presets).map(foldCase);

    expect(names).toEqual([...new Set(names)]);
  });

  it('names every built-in sound', () => {
    const keys = BUILT_IN_SOUNDS.map(({ id }) => `builtInSounds.${id}`);

    expect(listUndefinedKeys(language, keys)).toEqual([]);
  });
});

describe.each(LANGUAGES.filter(language => language !== DEFAULT_LANGUAGE))(
  'translation %s',
  language => {
    it('has every English key', () => {
      const englishKeys = listKeys(DEFAULT_LANGUAGE);

      expect(listUndefinedKeys(language, englishKeys)).toEqual([]);
    });

    it('has no key that English lacks', () => {
      const translatedKeys = listKeys(language);

      expect(listUndefinedKeys(DEFAULT_LANGUAGE, translatedKeys)).toEqual([]);
    });

    it('has exactly the placeholders of each English string', () => {
      const expectedPlaceholders = new Map(
        englishMessages.map(({ key, text }) => [key, listPlaceholders(text)]),
      );

      const mismatchedMessages = listMessages(language).filter(
        ({ key, text }) =>
          expectedPlaceholders.has(key) &&
          listPlaceholders(text).join() !==
            expectedPlaceholders.get(key).join(),
      );

      expect(mismatchedMessages).toEqual([]);
    });
  },
);
