import { memoizeByReference } from './memoize';
import { MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from './schemas';
import { foldCaseAndAccents } from './text';

const foldKeywords = memoizeByReference(keywords =>
  keywords.map(foldCaseAndAccents),
);

/** Returns whether the title or text contains a keyword. No keywords match everything. */
export function matchesKeywords(keywords, { title, text }) {
  if (keywords.length === 0) {
    return true;
  }
  const fields = [title ?? '', text ?? ''].map(foldCaseAndAccents);
  return foldKeywords(keywords).some(keyword =>
    fields.some(field => field.includes(keyword)),
  );
}

/** Returns why the trimmed `keyword` cannot be added to `keywords`, or null. */
export function findKeywordError(keywords, keyword) {
  if (keyword.length > MAX_KEYWORD_LENGTH) {
    return 'tooLong';
  }
  const foldedKeyword = foldCaseAndAccents(keyword);
  if (foldedKeyword === '') {
    return 'empty';
  }
  if (foldKeywords(keywords).includes(foldedKeyword)) {
    return 'duplicate';
  }
  return keywords.length >= MAX_KEYWORD_COUNT ? 'tooMany' : null;
}
