import { formatClockTime, parseTimeOfDay } from '../../src/domain/timeFormat';

beforeAll(() => setTimeZone('Asia/Kathmandu'));

it.each([
  ['00:05', true, '00:05'],
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['23:59', false, '11:59 PM'],
])(
  'formats %s with is24HourFormat %s as %s',
  (timeOfDay, is24HourFormat, expectedText) => {
    expect(formatClockTime(parseTimeOfDay(timeOfDay), is24HourFormat)).toBe(
      expectedText,
    );
  },
);
