import { createAlert, suppressAlert } from '../../src/domain/alert';
import {
  createHistoryEvent,
  filterHistory,
  groupHistoryByDay,
  listHistoryPackageNames,
} from '../../src/domain/history';
import { createState } from '../../test/domain/builders';

const history = [
  { id: 'a', packageName: 'chat', outcome: 'played' },
  { id: 'b', packageName: null, outcome: 'played' },
  { id: 'c', packageName: 'mail', outcome: 'failed' },
  { id: 'd', packageName: 'chat', outcome: 'failed' },
];

afterEach(() => setTimeZone('UTC'));

it('records an alert with its device as the target', () => {
  const alert = createAlert(createState(), {
    source: 'chime',
    patternId: 'tap',
  });

  expect(
    createHistoryEvent(suppressAlert(alert, 'muted'), { id: 'a', at: 5 }),
  ).toEqual({
    id: 'a',
    at: 5,
    source: 'chime',
    packageName: null,
    contactKey: null,
    patternId: 'tap',
    soundId: null,
    target: 'phone',
    outcome: 'suppressed',
    reason: 'muted',
  });
});

it.each([
  [null, null, ['a', 'b', 'c', 'd']],
  ['played', null, ['a', 'b']],
  [null, 'chat', ['a', 'd']],
  ['failed', 'chat', ['d']],
  ['suppressed', null, []],
])('filters by outcome %s and app %s', (outcome, packageName, expectedIds) => {
  const events = filterHistory(history, { outcome, packageName });

  expect(events.map(({ id }) => id)).toEqual(expectedIds);
});

it('lists each app once', () => {
  expect(listHistoryPackageNames(history)).toEqual(['chat', 'mail']);
});

it('groups by local day, also when the day has 25 hours', () => {
  setTimeZone('Europe/Berlin');
  const events = [
    '2025-10-26T23:59+01:00',
    '2025-10-26T00:00+02:00',
    '2025-10-25T23:59+02:00',
  ].map(time => ({ at: Date.parse(time) }));

  expect(groupHistoryByDay(events)).toEqual([
    {
      dayStart: Date.parse('2025-10-26T00:00+02:00'),
      events: events.slice(0, 2),
    },
    { dayStart: Date.parse('2025-10-25T00:00+02:00'), events: events.slice(2) },
  ]);
});
