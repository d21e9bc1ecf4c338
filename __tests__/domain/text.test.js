import {
  foldCase,
  foldCaseAndAccents,
  sortByText,
} from '../../src/domain/text';

describe('foldCase', () => {
  it.each([
    ['case', 'Zoë', 'ZOË'],
    ['composition', 'Zoë', 'Zoe\u0308'],
    ['ß against SS', 'Weiß', 'WEISS'],
    ['ß against its capital', 'Weiß', 'WEIẞ'],
    ['the case of a Turkish dotted i', 'Ali', 'ALİ'],
    ['the case of a Turkish dotless i', 'Işık', 'IŞIK'],
    ['the case of a final sigma', 'Νικος', 'ΝΙΚΟΣ'],
    ['character width', 'Ann', 'Ａｎｎ'],
    ['bidi marks', 'Ann', '\u200e\u2068Ann\u2069'],
    ['a soft hyphen', 'Hannah', 'Han\u00adnah'],
    ['emoji presentation', 'Mum ❤', 'Mum ❤\ufe0f'],
    ['spacing', 'Ann Lee', ' Ann\u00a0\nLee '],
    ['apostrophe style', "O'Neil", 'O’Neil'],
  ])('ignores %s', (_, first, second) => {
    expect(foldCase(first)).toBe(foldCase(second));
  });

  it('keeps accents', () => {
    expect(foldCase('René')).not.toBe(foldCase('Rene'));
  });
});

describe('foldCaseAndAccents', () => {
  it.each([
    ['Café', 'cafe'],
    ['Müller', 'muller'],
    ['atenção', 'atencao'],
    ['Łódź', 'lodz'],
    ['Søren', 'soren'],
    ['Đặng', 'dang'],
    ['sœur', 'soeur'],
    ['Lætitia', 'laetitia'],
    ['İstanbul', 'istanbul'],
  ])('equates %s and %s', (first, second) => {
    expect(foldCaseAndAccents(first)).toBe(foldCaseAndAccents(second));
  });

  it.each([
    ['バス', 'パス'],
    ['कम', 'काम'],
    ['👍', '👎'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(foldCaseAndAccents(first)).not.toBe(foldCaseAndAccents(second));
  });
});

describe('sortByText', () => {
  it.each([
    ['en', ['ñame', 'nube']],
    ['es', ['nube', 'ñame']],
  ])('sorts as %s does', (language, expectedNames) => {
    const records = Object.freeze([{ name: 'nube' }, { name: 'ñame' }]);

    expect(
      sortByText(records, 'name', language).map(({ name }) => name),
    ).toEqual(expectedNames);
  });
});
