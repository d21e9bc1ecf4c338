import { findKeywordError, matchesKeywords } from '../../src/domain/keywords';
import { HUGE_TEXT_LENGTH } from '../../test/domain/builders';

describe('matchesKeywords', () => {
  it.each([
    ['urgent', 'URGENTLY needed'],
    ['cafe', 'At the Café'],
    ['café', 'At the cafe'],
    ['strasse', 'Hauptstraße 5'],
    ['acil', 'ACİL durum'],
    ['on call', 'You are on\ncall'],
    ['会議', '明日の会議です'],
    ['❤\ufe0f', 'I ❤ you'],
    ['👍', 'Done 👍🏽'],
    ['@ann', '@\u2068Ann\u2069 look'],
    ['c++', 'C++ build failed'],
    ['[ci] (', '[CI] (main)'],
  ])('finds %j in %j', (keyword, text) => {
    expect(matchesKeywords([keyword], { title: null, text })).toBe(true);
  });

  it.each([
    ['.*', 'anything'],
    ['a|b', 'a'],
    ['\\d', '7'],
    ['하', '한국'],
    ['null', null],
  ])('does not find %j in %j', (keyword, text) => {
    expect(matchesKeywords([keyword], { title: null, text })).toBe(false);
  });

  it.each([
    ['matches without keywords', [], true],
    ['searches the title', ['ann'], true],
    ['needs only one keyword', ['dinner', 'lunch'], true],
    ['does not join the title and the text', ['ann lunch'], false],
  ])('%s', (_, keywords, expected) => {
    expect(matchesKeywords(keywords, { title: 'Ann', text: 'Lunch?' })).toBe(
      expected,
    );
  });

  it.each([
    [10000, true],
    [10001, false],
  ])('for a keyword that ends at character %i is %s', (length, expected) => {
    const text = 'urgent'.padStart(length, 'déjà vu ');

    expect(matchesKeywords(['urgent'], { title: null, text })).toBe(expected);
  });

  it('finds a keyword before 5 MB of combining marks', () => {
    const text = 'urgent'.padEnd(HUGE_TEXT_LENGTH, '\u0301\u0323');

    expect(matchesKeywords(['urgent'], { title: null, text })).toBe(true);
  });
});

describe('findKeywordError', () => {
  it.each([
    ['a'.repeat(50), null],
    ['a'.repeat(51), 'tooLong'],
    ['', 'empty'],
    ['\u200e', 'empty'],
    ['CAFE', 'duplicate'],
  ])('gives %j the error %s', (keyword, expectedError) => {
    expect(findKeywordError(['café'], keyword)).toBe(expectedError);
  });

  it.each([
    [19, null],
    [20, 'tooMany'],
  ])('after %i keywords gives the error %s', (length, expectedError) => {
    const keywords = Array.from({ length }, (_, index) => `word ${index}`);

    expect(findKeywordError(keywords, 'new')).toBe(expectedError);
  });
});
