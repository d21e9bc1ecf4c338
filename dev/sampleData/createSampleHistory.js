import { parse } from 'date-fns/parse';
import { subDays } from 'date-fns/subDays';
import { SAMPLE_CONTACTS } from './sampleContacts';

const MESSAGE = { packageName: 'com.example.messages', patternId: 'heartbeat' };
const CHAT = {
  packageName: 'com.example.chat',
  patternId: 'double',
  soundId: 'marimba',
};
const CALENDAR = { packageName: 'com.example.calendar', patternId: 'rising' };
const DOORBELL = {
  packageName: 'com.example.doorbell',
  patternId: 'urgent',
  target: 'phone',
};
const CHIME = { source: 'chime', patternId: 'tap' };
const CALL = {
  source: 'call',
  packageName: 'com.example.phone',
  contactKey: SAMPLE_CONTACTS[2].contactKey,
  patternId: 'long',
  soundId: 'bell',
};

const EVENTS = [
  [0, '09:38', MESSAGE, 'played'],
  [0, '09:30', CHIME, 'played'],
  [0, '09:12', CHAT, 'suppressed', 'muted'],
  [0, '08:45', CALENDAR, 'failed', 'watchUnreachable'],
  [1, '23:30', CHAT, 'suppressed', 'quietHours'],
  [1, '18:04', DOORBELL, 'played'],
  [1, '17:52', { ...MESSAGE, source: 'repeat' }, 'played'],
  [1, '17:51', MESSAGE, 'played'],
  [1, '12:20', CALL, 'played'],
  [2, '19:16', CHAT, 'suppressed', 'burst'],
  [2, '19:16', CHAT, 'played'],
  [2, '14:05', MESSAGE, 'suppressed', 'doNotDisturb'],
  [2, '13:50', CALENDAR, 'played'],
  [4, '16:27', DOORBELL, 'played'],
  [4, '10:02', { ...DOORBELL, source: 'test' }, 'played'],
];

export function createSampleHistory(now) {
  return EVENTS.map(([daysAgo, localTime, alert, outcome, reason], index) => ({
    id: `sample-event-${index + 1}`,
    at: parse(localTime, 'HH:mm', subDays(now, daysAgo)).getTime(),
    source: 'notification',
    target: 'watch',
    ...alert,
    outcome,
    reason,
  }));
}
