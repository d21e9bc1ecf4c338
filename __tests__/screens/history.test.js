import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import {
  advanceClock,
  getButton,
  getHeading,
  listAppNames,
  postNotification,
  pressButton,
  pressRadio,
  renderTab,
} from '../../test/renderApp';
import {
  annRule,
  cafeApp,
  chatApp,
  chatNotification,
  chatRule,
  mailApp,
} from '../../test/testData';

const playedEvent = {
  id: 'played',
  at: Date.parse('2027-01-11T11:30'),
  source: 'notification',
  packageName: chatApp.packageName,
  patternId: 'triple',
  target: 'phone',
  outcome: 'played',
};
const suppressedEvent = {
  ...playedEvent,
  id: 'suppressed',
  at: Date.parse('2027-01-10T23:30'),
  packageName: mailApp.packageName,
  outcome: 'suppressed',
  reason: 'quietHours',
};
const failedEvent = {
  ...playedEvent,
  id: 'failed',
  at: Date.parse('2027-01-08T08:00'),
  packageName: cafeApp.packageName,
  outcome: 'failed',
  reason: 'watchUnreachable',
};

function openHistory(options) {
  return renderTab('History', {
    history: [playedEvent, suppressedEvent, failedEvent],
    ...options,
  });
}

describe('list', () => {
  it('groups events by day', async () => {
    await openHistory();

    const headings = screen.getAllByRole('heading');

    expect(headings.map(heading => heading.props.children)).toEqual([
      'History',
      'Today',
      'Yesterday',
      'Friday, January 8',
    ]);
  });

  it('renames Today after midnight', async () => {
    const { adapters } = await openHistory({ history: [playedEvent] });

    await advanceClock(adapters, millisecondsInDay);

    expect(getHeading('Yesterday')).toBeOnTheScreen();
  });

  it('shows the pattern, target, reason, outcome and time of an event', async () => {
    await openHistory();

    expect(getButton('Mail')).toHaveTextContent(
      /Triple · PhoneQuiet hoursSuppressed23:30/,
    );
  });

  it('says when the pattern of an event was deleted', async () => {
    await openHistory({ history: [{ ...playedEvent, patternId: 'deleted' }] });

    expect(getButton('Chat')).toHaveTextContent(/Deleted pattern/);
  });
});

describe('filter', () => {
  it.each([
    ['Played', 'Chat'],
    ['Suppressed', 'Mail'],
    ['Failed', 'Café Finder'],
  ])('shows only the %s events', async (outcomeName, expectedAppName) => {
    await openHistory();

    await pressRadio(outcomeName);

    expect(listAppNames()).toEqual([expectedAppName]);
  });

  it('shows only the events of the chosen app', async () => {
    await openHistory();

    await pressButton('Filter by app');
    await pressRadio('Mail');

    expect(screen.getAllByRole('button', { name: /Triple/ })).toHaveLength(1);
    expect(getButton(/Triple/)).toHaveTextContent(/Mail/);
  });

  it('removes the app filter with its chip', async () => {
    await openHistory();
    await pressButton('Filter by app');
    await pressRadio('Mail');

    await pressButton('Remove filter Mail');

    expect(listAppNames()).toEqual(['Chat', 'Mail', 'Café Finder']);
  });

  it('offers to show all events when none matches', async () => {
    await openHistory({ history: [playedEvent] });
    await pressRadio('Failed');

    await pressButton('Show all events');

    expect(listAppNames()).toEqual(['Chat']);
  });
});

describe('Clear', () => {
  it('deletes every event after confirmation', async () => {
    await openHistory();

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(getHeading('Nothing here yet')).toBeOnTheScreen();
  });

  it('keeps the events after Cancel', async () => {
    await openHistory();

    await pressButton('Clear history');
    await pressButton('Cancel');

    expect(listAppNames()).toHaveLength(3);
  });

  it('resets the filter, which would hide the next event', async () => {
    const { adapters } = await openHistory({ appRules: [chatRule] });
    await pressRadio('Failed');
    await pressButton('Clear history');
    await pressButton('Clear');

    await postNotification(adapters, chatNotification);

    expect(listAppNames()).toEqual(['Chat']);
  });
});

describe('event details', () => {
  const createSuppression = reason => ({ outcome: 'suppressed', reason });
  const createFailure = reason => ({ outcome: 'failed', reason });
  const createOwnAlert = source => ({ source, packageName: null });

  async function openEvent(eventFields, options) {
    await openHistory({
      premium: true,
      contactRules: [annRule],
      history: [{ ...playedEvent, ...eventFields }],
      ...options,
    });
    await pressButton('11:30');
  }

  it.each([
    [/notification arrived and matched/, {}],
    [/had not been dismissed/, { source: 'repeat' }],
    [/call was ringing/, { source: 'call' }],
    [/time for your chime/, createOwnAlert('chime')],
    [/lost its connection/, createOwnAlert('disconnect')],
    [/Another app asked/, createOwnAlert('automation')],
    [/You started a test/, createOwnAlert('test')],
    [/phone vibrated instead/, { reason: 'phoneFallback' }],
    [/played one short pulse/, { reason: 'shortened' }],
    [/has no speaker for/, { reason: 'noSpeaker' }],
    [/would not play the sound/, { reason: 'soundBlocked' }],
    [/did not have the sound/, { reason: 'soundMissing' }],
    [/Thrum was muted/, createSuppression('muted')],
    [/during your quiet hours/, createSuppression('quietHours')],
    [/was in Do Not Disturb/, createSuppression('doNotDisturb')],
    [/none of the keywords/, createSuppression('keywordMismatch')],
    [/skips silent notifications/, createSuppression('silentNotification')],
    [/while the watch screen is on/, createSuppression('watchScreenOn')],
    [/charging or docked/, createSuppression('watchCharging')],
    [/was in bedtime or theatre mode/, createSuppression('watchSleepMode')],
    [/had just played/, createSuppression('burst')],
    [/access was turned off/, createSuppression('accessRevoked')],
    [/stopped ringing/, createSuppression('callEnded')],
    [/within 5 seconds/, createFailure('watchUnreachable')],
    [/2 minutes late/, createFailure('missedDeadline')],
    [/refused to start/, createFailure('vibratorFailed')],
  ])('explains with %s an event of %j', async (expectedText, eventFields) => {
    await openEvent(eventFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Open this app’s rule', 'Chat', {}],
    ['Open this app’s rule', 'Chat', createSuppression('keywordMismatch')],
    ['Open this person’s rule', 'Ann', { contactKey: annRule.contactKey }],
    ['Go to the mute button', 'Thrum', createSuppression('muted')],
    ['Open Settings', 'Settings', createSuppression('quietHours')],
    ['Open Settings', 'Settings', createOwnAlert('disconnect')],
    [
      'Check your watch',
      'Set up your watch',
      createFailure('watchUnreachable'),
    ],
    ['Open Setup check', 'Setup check', createFailure('missedDeadline')],
    ['Open Chime', 'Chime', createOwnAlert('chime')],
    ['Open Automation', 'Automation', createOwnAlert('automation')],
  ])(
    'links with "%s" to %s from an event of %j',
    async (linkName, expectedHeading, eventFields) => {
      await openEvent(eventFields);

      await pressButton(linkName);

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    },
  );

  it('links an event of the global rule to Settings', async () => {
    await openEvent({}, { settings: { globalVibration: true } });

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });
});
