import {
  getNumberSuffix,
  isSamePhoneNumber,
  parsePhoneNumber,
} from '../../src/domain/phoneNumber';

function compareNumbers(first, second) {
  return isSamePhoneNumber(parsePhoneNumber(first), parsePhoneNumber(second));
}

describe.each([
  ['(202) 555-0147', '+12025550147'],
  ['1-202-555-0147', '+12025550147'],
  ['202.555.0147', '2025550147'],
  ['555-0147', '+12025550147'],
  ['\u202a+1 202‑555‑0147\u202c', '+12025550147'],
  ['+1 202 555 0147 ext. 12', '+12025550147'],
  ['202-555-0147 x12', '+12025550147'],
  ['2025550147,,4321#', '+12025550147'],
  ['2025550147;4321', '+12025550147'],
  ['07700 900123', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['(+44) 7700 900123', '+447700900123'],
  ['0044 7700 900123', '+447700900123'],
  ['011 44 7700 900123', '+447700900123'],
  ['0011 44 7700 900123', '+447700900123'],
  ['0171 / 392 00 12', '+491713920012'],
  ['06 39 98 12 34', '+33639981234'],
  ['612 34 56 78', '+34612345678'],
  ['06 1234 5678', '+390612345678'],
  ['20 12 34 56', '+4520123456'],
  ['8 (912) 345-67-89', '+79123456789'],
  ['(11) 91234-5678', '+5511912345678'],
  ['0 21 11 91234-5678', '+5511912345678'],
  ['+52 1 55 1234 5678', '+525512345678'],
  ['+54 9 11 2345-6789', '+541123456789'],
  ['090-1234-5678', '+819012345678'],
  ['22 395', '22395'],
])('%s and %s', (saved, received) => {
  it('are the same number', () => {
    expect(compareNumbers(saved, received)).toBe(true);
  });

  it('have the same suffix', () => {
    expect(getNumberSuffix(parsePhoneNumber(saved))).toBe(
      getNumberSuffix(parsePhoneNumber(received)),
    );
  });
});

it.each([
  ['the last digit', '202 555 0148', '+12025550147'],
  ['the area code', '302 555 0147', '+12025550147'],
  ['the country code', '+91 20 2555 0147', '+12025550147'],
  ['all but a service code', '50147', '+12025550147'],
])('distinguishes numbers that differ in %s', (_, saved, received) => {
  expect(compareNumbers(saved, received)).toBe(false);
});

it.each(['', '+', 'Private', 'N26'])('finds no number in %j', text => {
  expect(parsePhoneNumber(text)).toBeNull();
});
