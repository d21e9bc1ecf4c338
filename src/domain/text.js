const FORMAT_CHARACTERS = /\p{Cf}/gu;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Unicode has no decomposition for letters with a stroke.
const UNSTROKED_LETTERS = { Đ: 'D', Ł: 'L', Ø: 'O' };

/** Returns a comparison key that ignores case, bidi marks, spacing and apostrophe style. */
export function foldCase(text) {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Returns a comparison key like that of `foldCase`, which also ignores accents. */
export function foldCaseAndAccents(text) {
  return foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ĐŁØ]/g, letter => UNSTROKED_LETTERS[letter])
    .normalize('NFC');
}

/** Returns a copy of `records`, sorted by the text in `field` as `language` sorts it. */
export function sortByText(records, field, language) {
  const collator = new Intl.Collator(language);
  return [...records].sort((first, second) =>
    collator.compare(first[field], second[field]),
  );
}
