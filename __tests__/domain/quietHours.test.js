import {
  isWithinQuietHours,
  listQuietIntervals,
} from '../../src/domain/quietHours';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

function parseInterval(start, end) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

afterEach(() => setTimeZone('UTC'));

describe('isWithinQuietHours', () => {
  it.each([
    ['22:00', '07:00', '21:59:59', false],
    ['22:00', '07:00', '22:00:00', true],
    ['22:00', '07:00', '00:00:00', true],
    ['22:00', '07:00', '06:59:59', true],
    ['22:00', '07:00', '07:00:00', false],
    ['13:00', '14:30', '14:29:00', true],
    ['13:00', '14:30', '23:00:00', false],
    ['22:00', '00:00', '23:59:59', true],
    ['22:00', '00:00', '00:00:00', false],
    ['00:00', '06:00', '00:00:00', true],
    ['09:00', '09:00', '09:00:00', false],
    [null, '07:00', '03:00:00', false],
    ['22:00', null, '23:00:00', false],
  ])('from %s to %s at %s is %s', (quietStart, quietEnd, time, expected) => {
    const now = Date.parse(`2025-01-15T${time}Z`);

    expect(isWithinQuietHours({ quietStart, quietEnd }, now)).toBe(expected);
  });

  it.each([
    ['2025-03-30T01:59+01:00', true],
    ['2025-03-30T03:00+02:00', false],
    ['2025-10-26T02:15+02:00', true],
    ['2025-10-26T02:45+02:00', false],
    ['2025-10-26T02:15+01:00', true],
  ])('until a skipped or repeated 02:30 at %s is %s', (time, expected) => {
    setTimeZone('Europe/Berlin');

    expect(
      isWithinQuietHours({ ...NIGHT, quietEnd: '02:30' }, Date.parse(time)),
    ).toBe(expected);
  });
});

describe('listQuietIntervals', () => {
  const now = Date.parse('2025-01-31T03:00:20Z');

  it('lists the windows from yesterday to dayCount days ahead', () => {
    expect(listQuietIntervals(NIGHT, now, 1)).toEqual([
      parseInterval('2025-01-30T22:00Z', '2025-01-31T07:00Z'),
      parseInterval('2025-01-31T22:00Z', '2025-02-01T07:00Z'),
      parseInterval('2025-02-01T22:00Z', '2025-02-02T07:00Z'),
    ]);
  });

  it('ends a daytime window on the day that it starts', () => {
    expect(
      listQuietIntervals({ quietStart: '13:00', quietEnd: '14:30' }, now, 0),
    ).toContainEqual(parseInterval('2025-01-31T13:00Z', '2025-01-31T14:30Z'));
  });

  it('lists nothing for equal bounds', () => {
    expect(listQuietIntervals({ ...NIGHT, quietEnd: '22:00' }, now, 7)).toEqual(
      [],
    );
  });

  it.each([
    ['Europe/Berlin', '2025-03-29T22:00+01:00', '2025-03-30T07:00+02:00'],
    ['Europe/Berlin', '2025-10-25T22:00+02:00', '2025-10-26T07:00+01:00'],
    ['America/Santiago', '2024-09-07T22:00-04:00', '2024-09-08T07:00-03:00'],
    ['America/Santiago', '2024-09-08T22:00-03:00', '2024-09-09T07:00-03:00'],
  ])('follows daylight saving in %s from %s', (timeZone, start, end) => {
    setTimeZone(timeZone);

    expect(listQuietIntervals(NIGHT, Date.parse(start), 0)).toContainEqual(
      parseInterval(start, end),
    );
  });
});
