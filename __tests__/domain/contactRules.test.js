import {
  findExistingContactRule,
  matchContactRule,
} from '../../src/domain/contactRules';
import { createNotification } from '../../test/domain/builders';
import { annRule } from '../../test/testData';

const LOOKUP_URI = 'content://com.android.contacts/contacts/lookup';
const bobRule = {
  contactKey: 'lookup-bob',
  displayName: 'Bob',
  phoneNumber: null,
};
const unnamedRule = {
  contactKey: 'lookup-unnamed',
  displayName: '',
  phoneNumber: null,
};
const rules = [annRule, bobRule, unnamedRule];

function createMessages(...senderNames) {
  return senderNames.map((senderName, timestamp) => ({
    senderName,
    timestamp,
  }));
}

describe('matchContactRule', () => {
  it.each([
    [
      'a lookup key before a name',
      { personUri: `${LOOKUP_URI}/lookup-ann/7`, title: 'Bob' },
    ],
    [
      'a lookup key without an id',
      { personUri: `${LOOKUP_URI}/lookup-ann`, title: null },
    ],
    ['a number before a name', { personUri: 'tel:2025550147', title: 'Bob' }],
    [
      'a percent-encoded number',
      { personUri: 'tel:%2B1%20202%20555%200147', title: null },
    ],
    [
      'a number with parameters',
      { personUri: 'tel:2025550147;phone-context=+1', title: null },
    ],
    [
      'a name after the lookup key changed',
      { personUri: `${LOOKUP_URI}/merged/7`, title: 'Ann' },
    ],
    ['a name beside a malformed URI', { personUri: 'tel:%', title: 'Ann' }],
    [
      'a name beside an address with digits',
      { personUri: 'mailto:ann1990@example.com', title: 'Ann' },
    ],
    ['a name in another case', { title: 'ANN' }],
    ['a name in bidi isolates', { title: '\u2068Ann\u2069' }],
    ['the title of an email', { category: 'email', title: 'Ann' }],
    [
      'the title of a ringing call',
      { category: null, isRingingCall: true, title: 'Ann' },
    ],
    [
      'the newest incoming sender',
      { title: 'Bob', messages: createMessages('Bob', 'Ann', null) },
    ],
  ])('matches %s', (_, fields) => {
    expect(matchContactRule(rules, createNotification(fields))).toBe(annRule);
  });

  it.each([
    ['part of a name', { title: 'Ann Lee' }],
    [
      'the same name with another number',
      { personUri: 'tel:+12025550199', title: 'Ann' },
    ],
    ['a title that is not a sender', { category: 'promo', title: 'Ann' }],
    [
      'the title of a group chat',
      { title: 'Ann', messages: createMessages('Carl') },
    ],
    ['a null title', { title: null }],
    ['a blank title', { title: '\u200e ' }],
  ])('does not match %s', (_, fields) => {
    expect(matchContactRule(rules, createNotification(fields))).toBeNull();
  });

  it('matches a rule without a number by name, whatever number the sender has', () => {
    const notification = createNotification({
      personUri: 'tel:+12025550199',
      title: 'Bob',
    });

    expect(matchContactRule(rules, notification)).toBe(bobRule);
  });
});

describe('findExistingContactRule', () => {
  it.each([
    ['finds the same lookup key', 'lookup-ann', null, annRule],
    ['finds the same number', 'merged', '(202) 555-0147', annRule],
    ['ignores another number', 'other', '(202) 555-0199', null],
    ['does not equate two absent numbers', 'other', null, null],
  ])('%s', (_, contactKey, phoneNumber, expectedRule) => {
    expect(findExistingContactRule(rules, { contactKey, phoneNumber })).toBe(
      expectedRule,
    );
  });
});
