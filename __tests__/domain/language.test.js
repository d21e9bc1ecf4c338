import { resolveLanguage } from '../../src/domain/language';

it.each([
  ['fr', ['de-DE'], 'fr'],
  ['system', ['de-AT'], 'de'],
  ['system', ['de-DE-u-fw-mon'], 'de'],
  ['system', ['es-419'], 'es'],
  ['system', ['pt-PT'], 'pt-BR'],
  ['system', ['zh-Hans-CN', 'fr-CA', 'en-US'], 'fr'],
  ['system', ['frr-DE'], 'en'],
  ['system', [], 'en'],
])(
  'resolves %s on a phone with %j to %s',
  (setting, phoneLanguageTags, expectedLanguage) => {
    expect(resolveLanguage(setting, phoneLanguageTags)).toBe(expectedLanguage);
  },
);
