import {
  authorizeCommand,
  CommandRefusal,
  createToken,
  parseMinutes,
  parsePatternId,
  parsePlayablePattern,
  parseTarget,
} from '../../src/domain/automationCommand';

const PATTERNS = [
  { id: 'heartbeat', name: 'Herzschlag' },
  { id: 'long', name: 'Lang' },
  { id: 'custom-1', name: 'Ann’s knock' },
  { id: 'custom-2', name: 'Lang' },
];

it('creates a token that does not look like a number', () => {
  expect(createToken('12345678-1234-4234-8234-123456789012')).toBe(
    't12345678123442348234123456789012',
  );
});

describe('authorizeCommand', () => {
  const state = {
    entitlement: { premium: true },
    automation: { enabled: true, token: 'tabc123' },
  };

  it.each(['tabc123', ' tabc123\n', 'Tabc123'])('accepts token %j', token => {
    expect(() => authorizeCommand(state, token)).not.toThrow();
  });

  it.each([undefined, '', 'tabc12', 'tabc1234', '%token'])(
    'refuses token %j',
    token => {
      expect(() => authorizeCommand(state, token)).toThrow(
        new CommandRefusal('wrongToken'),
      );
    },
  );

  it.each([
    ['noPremium', { entitlement: { premium: false } }],
    ['automationOff', { automation: { enabled: false, token: 'tabc123' } }],
  ])('refuses the right token with %s', (code, slices) => {
    expect(() => authorizeCommand({ ...state, ...slices }, 'tabc123')).toThrow(
      new CommandRefusal(code),
    );
  });

  it('refuses an absent token when none is stored', () => {
    const automation = { enabled: true, token: null };

    expect(() => authorizeCommand({ ...state, automation })).toThrow(
      new CommandRefusal('wrongToken'),
    );
  });
});

describe('parseMinutes', () => {
  it.each([
    [undefined, null],
    ['1', 1],
    ['10080', 10080],
    [' 30 ', 30],
    ['30.0', 30],
    ['05', 5],
  ])('reads %j as %j', (text, expectedMinutes) => {
    expect(parseMinutes(text)).toBe(expectedMinutes);
  });

  // Tasker sends the name of a variable that is not set.
  it.each([
    '',
    '0',
    '10081',
    '-5',
    '1.5',
    '1,000',
    '1e2',
    '30 min',
    '1:30',
    '%minutes',
  ])('refuses %j', text => {
    expect(() => parseMinutes(text)).toThrow(
      new CommandRefusal('invalidMinutes'),
    );
  });
});

describe('parseTarget', () => {
  it.each([
    [undefined, 'phoneWhenDisconnected'],
    ['Auto', 'phoneWhenDisconnected'],
    ['phonewhendisconnected', 'phoneWhenDisconnected'],
    [' Watch ', 'watch'],
    ['PHONE', 'phone'],
  ])('reads %j as %s', (text, expectedTarget) => {
    expect(parseTarget(text)).toBe(expectedTarget);
  });

  it.each(['', 'both', '%target'])('refuses %j', text => {
    expect(() => parseTarget(text)).toThrow(
      new CommandRefusal('invalidTarget'),
    );
  });
});

describe('parsePatternId', () => {
  it.each([
    ['an id', ' Heartbeat ', 'heartbeat'],
    ['a translated name', 'herzschlag', 'heartbeat'],
    ['a name with a straight apostrophe', "ann's knock", 'custom-1'],
    ['a custom name before a translated one', 'Lang', 'custom-2'],
  ])('resolves %s', (_, text, expectedId) => {
    expect(parsePatternId(PATTERNS, text)).toBe(expectedId);
  });

  it.each([undefined, '', 'heart', '0,400'])('refuses %j', text => {
    expect(() => parsePatternId(PATTERNS, text)).toThrow(
      new CommandRefusal('unknownPattern'),
    );
  });
});

describe('parsePlayablePattern', () => {
  it.each([
    ['long', { patternId: 'long' }],
    [' 0, 400, 200, 400', { segments: [0, 400, 200, 400] }],
  ])('reads %j as %j', (text, expectedFields) => {
    expect(parsePlayablePattern(PATTERNS, text)).toEqual(expectedFields);
  });

  it.each([
    ['0,400,x', 'invalidPatternString'],
    ['0 400', 'invalidPatternString'],
    ['0,10001', 'invalidPatternString'],
    ['%pattern', 'unknownPattern'],
    [undefined, 'unknownPattern'],
  ])('refuses %j as %s', (text, code) => {
    expect(() => parsePlayablePattern(PATTERNS, text)).toThrow(
      new CommandRefusal(code),
    );
  });
});
