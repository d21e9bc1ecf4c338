// `normalize` takes quadratic time on a long run of combining marks.
const MAX_COMPARED_LENGTH = 10000;
// Bidi marks, joiners, soft hyphens and emoji variation selectors.
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Unicode has no decomposition for these letters.
const BASE_LETTERS = { Æ: 'AE', Đ: 'D', Ł: 'L', Ø: 'O', Œ: 'OE' };
// `toUpperCase` keeps these capitals, but maps their small letters ß and i elsewhere.
const COMMON_CAPITALS = { ẞ: 'SS', İ: 'I' };

/** Returns a comparison key that ignores case, invisible characters, spacing and apostrophe style. */
export function foldCase(text) {
  return text
    .slice(0, MAX_COMPARED_LENGTH)
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .replace(/[ẞİ]/g, letter => COMMON_CAPITALS[letter]);
}

/** Returns a comparison key like that of `foldCase`, which also ignores accents. */
export function foldCaseAndAccents(text) {
  return foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ÆĐŁØŒ]/g, letter => BASE_LETTERS[letter])
    .normalize('NFC');
}

/** Returns a copy of `records`, sorted by the text in `field` as `language` sorts it. */
export function sortByText(records, field, language) {
  const collator = new Intl.Collator(language);
  return [...records].sort((first, second) =>
    collator.compare(first[field], second[field]),
  );
}
