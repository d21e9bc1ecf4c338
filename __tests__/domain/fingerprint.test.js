import { createFingerprint, isDuplicate } from '../../src/domain/fingerprint';
import { createNotification } from '../../test/domain/builders';
import storageFormat1 from '../../test/fixtures/formats/storage-1.json';

/** Posts each of `posts` under one key and returns whether the last is a duplicate. */
function isLastPostDuplicate(posts) {
  const notifications = posts.map(createNotification);
  const last = notifications.pop();
  let previous;
  for (const notification of notifications) {
    previous = createFingerprint(notification, previous);
  }
  return isDuplicate(last, createFingerprint(last, previous), previous);
}

const createIncoming = timestamp => ({
  messages: [{ timestamp, senderName: 'Ann' }],
});
const createReply = timestamp => ({
  messages: [{ timestamp, senderName: null }],
});

it.each([
  ['an identical post', [{}, { postedAt: 99 }]],
  ['an identical post without text', [{ text: null }, { text: null }]],
  [
    'an edited chat message',
    [createIncoming(5), { ...createIncoming(5), text: 'Edited' }],
  ],
  [
    'a chat that lost its newest message',
    [createIncoming(5), createIncoming(4)],
  ],
  ['a reply of the user', [createIncoming(5), createReply(6)]],
  ['a chat that the user starts', [createReply(6)]],
  [
    'a chat message that returns after a reply',
    [createIncoming(5), createReply(6), createIncoming(5)],
  ],
])('%s is a duplicate', (_, posts) => {
  expect(isLastPostDuplicate(posts)).toBe(true);
});

it.each([
  ['a first post', [{}]],
  ['a first chat message with timestamp 0', [createIncoming(0)]],
  ['another eventTime', [{ eventTime: 1 }, { eventTime: 2 }]],
  ['another title', [{ title: 'Ann' }, { title: 'Bob' }]],
  ['a text with swapped digits', [{ text: '12 new' }, { text: '21 new' }]],
  ['another emoji', [{ text: '👍' }, { text: '👎' }]],
  [
    'a newer chat message with the same text',
    [createIncoming(5), createIncoming(6)],
  ],
])('%s is a new event', (_, posts) => {
  expect(isLastPostDuplicate(posts)).toBe(false);
});

it('reduces the title and text to 16 bits', () => {
  const notification = createNotification({
    text: 'Code 481516. '.repeat(1000),
  });

  expect(createFingerprint(notification).digest).toBeLessThan(2 ** 16);
});

it('computes the digest that storage format 1 holds', () => {
  const notification = createNotification({
    title: 'Ann',
    text: 'Lunch today?',
  });
  const [storedFingerprint] = storageFormat1['thrum.fingerprints'].value;

  expect(createFingerprint(notification).digest).toBe(storedFingerprint.digest);
});
