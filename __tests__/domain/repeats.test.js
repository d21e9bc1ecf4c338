import { createRepeat, createRepeatAlert } from '../../src/domain/repeats';
import { createState } from '../../test/domain/builders';
import { chatRule } from '../../test/testData';

const state = createState({
  appRules: [{ ...chatRule, repeatCount: 3, repeatIntervalSec: 5 }],
});

function createChatRepeat({ segments = [0, 200], remainingCount }) {
  const alert = {
    packageName: chatRule.packageName,
    contactKey: null,
    segments,
  };
  return createRepeat(state, alert, { key: 'chat-1', now: 0, remainingCount });
}

it.each([
  [[0, 200], 5000],
  [[0, 8000], 8000],
])('repeats %j after %i ms', (segments, expectedTime) => {
  expect(createChatRepeat({ segments }).dueTime).toBe(expectedTime);
});

it.each([
  [undefined, 3],
  [1, 1],
  [9, 3],
])('limits remainingCount %s to %i', (remainingCount, expectedCount) => {
  expect(createChatRepeat({ remainingCount }).remainingCount).toBe(
    expectedCount,
  );
});

it.each([
  [120000, null],
  [120001, 'missedDeadline'],
])(
  'gives a repeat that is %i ms late the reason %s',
  (latenessMs, expectedReason) => {
    const repeat = createChatRepeat({});

    const alert = createRepeatAlert(state, repeat, repeat.dueTime + latenessMs);

    expect(alert.reason).toBe(expectedReason);
  },
);
