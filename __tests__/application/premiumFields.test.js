import { ACTIONS } from '../../src/domain/automationCommand';
import { readStoredSlice } from '../../test/runtime/adapterControls';
import { ringingCall } from '../../test/runtime/notifications';
import {
  createTestAdapters,
  startRuntimeOn,
  startTestRuntime,
} from '../../test/startTestRuntime';
import {
  annRule,
  chatNotification,
  chatRule,
  doorbellSound,
  getPresetSegments,
  knockPattern,
} from '../../test/testData';

const SLICE_NAMES = [
  'appRules',
  'contactRules',
  'customPatterns',
  'uploadedSounds',
  'settings',
  'chime',
  'speech',
];

const postMessage = ({ notificationListener }) =>
  notificationListener.postNotification(chatNotification);
const postCall = ({ notificationListener }) =>
  notificationListener.postNotification(ringingCall);

const countWatchAlerts = ({ watchLink }) => watchLink.playedMessages.length;
const getWatchSegments = ({ watchLink }) =>
  watchLink.playedMessages[0].segments;
const getWatchSoundId = ({ watchLink }) => watchLink.playedMessages[0].soundId;
const countSpokenTexts = ({ speechEngine }) => speechEngine.spokenTexts.length;
const isMuteStored = adapters => readStoredSlice(adapters, 'mute').muted;

// `trigger` causes the behaviour, and `observe` returns `free` without the entitlement and `premium` with it.
const PREMIUM_FIELDS = [
  {
    name: 'a custom pattern',
    state: {
      customPatterns: [knockPattern],
      appRules: [{ ...chatRule, patternId: knockPattern.id }],
    },
    trigger: postMessage,
    observe: getWatchSegments,
    free: getPresetSegments('double'),
    premium: knockPattern.segments,
  },
  {
    name: 'an uploaded sound',
    state: {
      uploadedSounds: [doorbellSound],
      appRules: [{ ...chatRule, soundId: doorbellSound.id }],
    },
    trigger: postMessage,
    observe: getWatchSoundId,
    free: undefined,
    premium: doorbellSound.id,
  },
  {
    name: 'a keyword filter',
    state: { appRules: [{ ...chatRule, keywords: ['urgent'] }] },
    trigger: postMessage,
    observe: countWatchAlerts,
    free: 1,
    premium: 0,
  },
  {
    name: 'a repeat count',
    state: { appRules: [{ ...chatRule, repeatCount: 2 }] },
    trigger: postMessage,
    observe: countWatchAlerts,
    free: 1,
    premium: 3,
  },
  {
    name: 'a contact pattern',
    state: { contactRules: [annRule] },
    trigger: postMessage,
    observe: getWatchSegments,
    free: getPresetSegments('triple'),
    premium: getPresetSegments('heartbeat'),
  },
  {
    name: 'a contact sound',
    state: { contactRules: [{ ...annRule, soundId: 'bell' }] },
    trigger: postMessage,
    observe: getWatchSoundId,
    free: undefined,
    premium: 'bell',
  },
  {
    name: 'global vibration',
    state: { appRules: [], settings: { globalVibration: true } },
    trigger: postMessage,
    observe: countWatchAlerts,
    free: 0,
    premium: 1,
  },
  {
    name: 'the screen timeout',
    state: { settings: { wakeWatchScreen: true, watchScreenTimeoutSec: 20 } },
    trigger: postMessage,
    observe: ({ watchLink }) => watchLink.playedMessages[0].screenTimeoutSec,
    free: undefined,
    premium: 20,
  },
  {
    name: 'the disconnect pattern on the phone',
    state: {
      settings: { disconnectAlert: true, disconnectPatternId: 'urgent' },
    },
    trigger: ({ watchLink }) => watchLink.setConnectionState('disconnected'),
    observe: ({ vibrator }) => vibrator.playedSegments[0],
    free: getPresetSegments('long'),
    premium: getPresetSegments('urgent'),
  },
  {
    name: 'the disconnect pattern on the watch',
    state: {
      settings: { disconnectAlert: true, disconnectPatternId: 'urgent' },
    },
    observe: ({ watchLink }) => watchLink.disconnectAlert.segments,
    free: getPresetSegments('long'),
    premium: getPresetSegments('urgent'),
  },
  {
    name: 'the chime',
    state: { chime: { enabled: true } },
    observe: countWatchAlerts,
    free: 0,
    premium: 1,
  },
  {
    name: 'reading a notification',
    state: {
      speech: { enabled: true },
      appRules: [{ ...chatRule, tts: true }],
    },
    trigger: postMessage,
    observe: countSpokenTexts,
    free: 0,
    premium: 1,
  },
  {
    name: 'announcing a caller',
    state: { speech: { enabled: true, readCalls: true } },
    trigger: postCall,
    observe: countSpokenTexts,
    free: 0,
    premium: 1,
  },
  {
    name: 'repeated ringing',
    state: { contactRules: [annRule] },
    trigger: postCall,
    observe: countWatchAlerts,
    free: 1,
    premium: 24,
  },
  {
    name: 'a call sound',
    state: { contactRules: [{ ...annRule, callSoundId: 'harp' }] },
    trigger: postCall,
    observe: getWatchSoundId,
    free: undefined,
    premium: 'harp',
  },
  {
    name: 'the widget',
    observe: ({ widget }) => widget.content.state,
    free: 'locked',
    premium: 'active',
  },
  {
    name: 'a widget tap',
    trigger: ({ eventQueue }) =>
      eventQueue.enqueueEvent({ type: 'widgetTapped' }),
    observe: isMuteStored,
    free: false,
    premium: true,
  },
  {
    name: 'an automation command',
    state: { automation: { enabled: true, token: 'token' } },
    trigger: ({ automationSender }) =>
      automationSender.sendBroadcast(ACTIONS.mute, { token: 'token' }),
    observe: isMuteStored,
    free: false,
    premium: true,
  },
];

describe.each(PREMIUM_FIELDS)(
  '$name',
  ({ state, trigger, observe, free, premium }) => {
    const options = {
      connectionState: 'connected',
      appRules: [chatRule],
      ...state,
    };

    async function observeForOneHour(adapters) {
      await trigger?.(adapters);
      await adapters.clock.advanceTime(3600000);
      return observe(adapters);
    }

    it('is ignored without the entitlement', async () => {
      const { adapters } = await startTestRuntime(options);

      expect(await observeForOneHour(adapters)).toEqual(free);
    });

    it('keeps its stored value without the entitlement', async () => {
      const adapters = await createTestAdapters(options);
      const readSlices = () =>
        SLICE_NAMES.map(name => readStoredSlice(adapters, name));
      const initialSlices = readSlices();

      await startRuntimeOn(adapters);
      await observeForOneHour(adapters);

      expect(readSlices()).toEqual(initialSlices);
    });

    it('is back after a restore', async () => {
      const { adapters, services } = await startTestRuntime(options);
      adapters.billing.purchaseState = 'purchased';

      await services.purchases.restorePurchase();

      expect(await observeForOneHour(adapters)).toEqual(premium);
    });
  },
);
