import {
  createSpeechText,
  simplifyForSpeech,
} from '../../src/domain/speechText';
import { HUGE_TEXT_LENGTH } from '../../test/domain/builders';

describe('simplifyForSpeech', () => {
  it.each([
    ['See https://example.com/a?b=1#c now', 'See example.com now'],
    ['HTTP://WWW.example.com:8080/a', 'example.com'],
    ['www.example.com/a', 'example.com'],
    ['https://ann:secret@example.com/a', 'example.com'],
    ['https://example.com?to=ann@example.org', 'example.com'],
    ['https://example.com/@52.5,13.4,15z', 'example.com'],
    ['https://example.com/a https://example.org/b', 'example.com example.org'],
    ['Open https://example.com/a. Then call', 'Open example.com. Then call'],
    ['Menu (https://example.com/a), ok?', 'Menu (example.com), ok?'],
    ['请看https://example.com/a，明天见', '请看example.com，明天见'],
  ])('reads the link in %j as its host', (text, expectedText) => {
    expect(simplifyForSpeech(text)).toBe(expectedText);
  });

  it.each([
    '🙂',
    '❤\ufe0f',
    '👍🏽',
    '👨‍👩‍👧',
    '🏳️‍🌈',
    '🇧🇷',
    '🏴\u{e0067}\u{e0062}\u{e007f}',
  ])('omits %s', emoji => {
    expect(simplifyForSpeech(`Good${emoji}night`)).toBe('Good night');
  });

  it('keeps the digit of a keycap', () => {
    expect(simplifyForSpeech('Press 1\ufe0f\u20e3')).toBe('Press 1');
  });

  it.each([
    'Gate #4, 10:30 * 2 = 50% (€5)',
    'Awww. So cute',
    'ann@example.com',
    '明日の会議',
    'ශ්\u200dරී',
  ])('leaves %j as it is', text => {
    expect(simplifyForSpeech(text)).toBe(text);
  });

  it.each(['a', 'www.', 'https://', '@', '.a'])(
    'shortens a huge link made of %j',
    filler => {
      const link = 'https://example.com/'.padEnd(HUGE_TEXT_LENGTH, filler);

      expect(simplifyForSpeech(`${link}/`)).toBe('example.com');
    },
  );
});

describe('createSpeechText', () => {
  it.each([
    ['Ann', 'Lunch?', 'Chat. Ann. Lunch?'],
    ['Hungry?', 'Order now', 'Chat. Hungry? Order now'],
    ['Chat', 'Two\nlines', 'Chat. Two lines'],
    ['\u2068Chat\u2069', 'Hello', 'Chat. Hello'],
    ['Ann', '👍', 'Chat. Ann'],
    [null, null, 'Chat'],
  ])('reads title %j and text %j as %j', (title, text, expectedText) => {
    expect(createSpeechText('Chat', { title, text })).toBe(expectedText);
  });
});
