import { findCurrentChimeTime, getNextChimeTime } from '../../src/domain/chime';

const parseTime = time => Date.parse(`2025-01-15T${time}Z`);

afterEach(() => setTimeZone('UTC'));

describe('getNextChimeTime', () => {
  it.each([
    [5, '10:01', '10:05'],
    [10, '10:01', '10:10'],
    [15, '10:14:59.999', '10:15'],
    [15, '10:15', '10:30'],
    [30, '10:31', '11:00'],
    [60, '10:00', '11:00'],
  ])('every %i min after %s is %s', (intervalMin, time, expectedTime) => {
    expect(
      getNextChimeTime({ intervalMin, pastTimes: [] }, parseTime(time)),
    ).toBe(parseTime(expectedTime));
  });

  it.each([
    ['UTC', 60, '2025-12-31T23:30Z', '2026-01-01T00:00Z'],
    ['Asia/Kathmandu', 60, '2025-01-15T10:01+05:45', '2025-01-15T11:00+05:45'],
    ['Asia/Kathmandu', 10, '2025-01-15T10:01+05:45', '2025-01-15T10:10+05:45'],
    ['Europe/Berlin', 60, '2025-03-30T01:00+01:00', '2025-03-30T03:00+02:00'],
    ['Europe/Berlin', 60, '2025-10-26T02:00+02:00', '2025-10-26T02:00+01:00'],
    ['Europe/Berlin', 15, '2025-10-26T02:20+01:00', '2025-10-26T02:30+01:00'],
    [
      'Australia/Lord_Howe',
      60,
      '2025-10-05T01:00+10:30',
      '2025-10-05T03:00+11:00',
    ],
    [
      'Australia/Lord_Howe',
      60,
      '2025-04-06T01:00+11:00',
      '2025-04-06T02:00+10:30',
    ],
    [
      'Australia/Lord_Howe',
      30,
      '2025-04-06T01:30+11:00',
      '2025-04-06T01:30+10:30',
    ],
  ])(
    'in %s every %i min after %s is %s',
    (timeZone, intervalMin, time, expectedTime) => {
      setTimeZone(timeZone);

      expect(
        getNextChimeTime({ intervalMin, pastTimes: [] }, Date.parse(time)),
      ).toBe(Date.parse(expectedTime));
    },
  );

  it('skips the times that chimed before the clock was set back', () => {
    const pastTimes = ['10:00', '10:15'].map(parseTime);

    expect(
      getNextChimeTime({ intervalMin: 15, pastTimes }, parseTime('09:58')),
    ).toBe(parseTime('10:30'));
  });
});

describe('findCurrentChimeTime', () => {
  const schedule = { intervalMin: 15, pastTimes: [] };

  it.each(['10:00', '10:02'])('finds the 10:00 chime at %s', time => {
    expect(findCurrentChimeTime(schedule, parseTime(time))).toBe(
      parseTime('10:00'),
    );
  });

  it.each(['09:59:59.999', '10:02:00.001'])('finds none at %s', time => {
    expect(findCurrentChimeTime(schedule, parseTime(time))).toBeNull();
  });

  it('does not find a time that has chimed', () => {
    const now = parseTime('10:00');

    expect(
      findCurrentChimeTime({ ...schedule, pastTimes: [now] }, now),
    ).toBeNull();
  });
});
