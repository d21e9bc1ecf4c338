import { ACTIONS } from '../../../src/domain/automationCommand';
import { suspendNextCall } from '../../../test/runtime/adapterControls';
import { startTestRuntime } from '../../../test/startTestRuntime';
import {
  chatApp,
  chatRule,
  getPresetSegments,
  knockPattern,
  mailApp,
} from '../../../test/testData';

const token = 'tsecret';

async function startWithAutomation(options) {
  const runtime = await startTestRuntime({
    premium: true,
    automation: { enabled: true, token },
    appRules: [chatRule],
    customPatterns: [knockPattern],
    ...options,
  });
  const sendCommand = (action, extras) =>
    runtime.adapters.automationSender.sendBroadcast(action, {
      token,
      ...extras,
    });
  return { ...runtime, sendCommand };
}

describe('mute commands', () => {
  it.each([
    [ACTIONS.mute, {}, false, { muted: true, until: null }],
    [
      ACTIONS.mute,
      { minutes: '30' },
      false,
      { muted: true, until: Date.parse('2027-01-11T12:30Z') },
    ],
    [ACTIONS.unmute, {}, true, { muted: false, until: null }],
    [ACTIONS.toggleMute, {}, false, { muted: true, until: null }],
    [ACTIONS.toggleMute, {}, true, { muted: false, until: null }],
  ])(
    '%s with %j, when muted is %s, gives %j',
    async (action, extras, muted, expectedMute) => {
      const { store, sendCommand } = await startWithAutomation({
        mute: { muted },
      });

      await sendCommand(action, extras);

      expect(store.getState().mute).toEqual(expectedMute);
    },
  );
});

describe('the play command', () => {
  it.each([
    ['heartbeat', getPresetSegments('heartbeat')],
    [knockPattern.id, knockPattern.segments],
    [' KNOCK ', knockPattern.segments],
    ['0, 400, 200, 400', [0, 400, 200, 400]],
  ])('plays the pattern "%s"', async (pattern, expectedSegments) => {
    const { adapters, sendCommand } = await startWithAutomation();

    await sendCommand(ACTIONS.play, { pattern });

    expect(adapters.vibrator.playedSegments).toEqual([expectedSegments]);
  });

  it.each([
    [undefined, 'watch'],
    ['watch', 'watch'],
    ['phone', 'phone'],
  ])('with target %s is logged as played on the %s', async (target, device) => {
    const { store, sendCommand } = await startWithAutomation({
      connectionState: 'connected',
    });

    await sendCommand(ACTIONS.play, { pattern: 'tap', target });

    expect(store.getState().history).toMatchObject([
      { source: 'automation', target: device, outcome: 'played' },
    ]);
  });

  it('obeys the mute', async () => {
    const { store, sendCommand } = await startWithAutomation({
      mute: { muted: true },
    });

    await sendCommand(ACTIONS.play, { pattern: 'tap' });

    expect(store.getState().history).toMatchObject([{ reason: 'muted' }]);
  });

  it('needs no notification access', async () => {
    const { adapters, sendCommand } = await startWithAutomation({
      isAccessGranted: false,
    });

    await sendCommand(ACTIONS.play, { pattern: 'tap' });

    expect(adapters.vibrator.playedSegments).toHaveLength(1);
  });
});

describe('rule commands', () => {
  it.each([
    [
      ACTIONS.disableApp,
      { package: chatApp.packageName },
      [{ ...chatRule, enabled: false }],
    ],
    [
      ACTIONS.enableApp,
      { package: mailApp.packageName },
      [chatRule, { ...mailApp, enabled: true, patternId: 'tap' }],
    ],
    [
      ACTIONS.setAppPattern,
      { package: chatApp.packageName, pattern: 'Knock' },
      [{ ...chatRule, patternId: knockPattern.id }],
    ],
  ])('%s with %j changes the rule', async (action, extras, expectedRules) => {
    const { store, sendCommand } = await startWithAutomation();

    await sendCommand(action, extras);

    expect(store.getState().appRules).toMatchObject(expectedRules);
  });

  it('apply in order when the lookup of the app is slow', async () => {
    const { adapters, store, sendCommand } = await startWithAutomation({
      appRules: [],
    });
    const finishLookup = suspendNextCall(adapters.installedApps, 'getApp');

    await sendCommand(ACTIONS.enableApp, { package: mailApp.packageName });
    await sendCommand(ACTIONS.disableApp, { package: mailApp.packageName });
    await finishLookup();

    expect(store.getState().appRules).toMatchObject([{ enabled: false }]);
  });
});

describe.each([
  ['noPremium', ACTIONS.mute, {}, { premium: false }],
  [
    'automationOff',
    ACTIONS.mute,
    {},
    { automation: { enabled: false, token } },
  ],
  ['wrongToken', ACTIONS.mute, { token: 'tother' }, {}],
  ['wrongToken', ACTIONS.mute, { token: null }, {}],
  ['unknownAction', 'app.thrum.UNKNOWN', {}, {}],
  ['invalidMinutes', ACTIONS.mute, { minutes: 'ten' }, {}],
  ['invalidTarget', ACTIONS.play, { pattern: 'tap', target: 'tablet' }, {}],
  ['invalidPatternString', ACTIONS.play, { pattern: '0,300,x' }, {}],
  ['unknownPattern', ACTIONS.play, {}, {}],
  [
    'unknownPattern',
    ACTIONS.setAppPattern,
    { package: chatApp.packageName, pattern: 'Missing' },
    {},
  ],
  ['unknownApp', ACTIONS.enableApp, { package: 'com.example.missing' }, {}],
  ['unknownApp', ACTIONS.disableApp, {}, {}],
])('the refusal %s of %s with %j', (cause, action, extras, options) => {
  it('is recorded', async () => {
    const { adapters, store, sendCommand } = await startWithAutomation(options);

    await sendCommand(action, extras);

    expect(store.getState().automation.lastRefusal).toEqual({
      at: adapters.clock.getTime(),
      action,
      cause,
    });
  });

  it('changes nothing else', async () => {
    const { store, sendCommand } = await startWithAutomation(options);
    const initialState = store.getState();

    await sendCommand(action, extras);

    expect(store.getState()).toEqual({
      ...initialState,
      automation: {
        ...initialState.automation,
        lastRefusal: expect.anything(),
      },
    });
  });
});

describe('the token', () => {
  it('is created when automation is first enabled', async () => {
    const { store } = await startWithAutomation({ automation: {} });

    store.getState().setAutomationEnabled(true);

    expect(store.getState().automation.token).toMatch(/^t[0-9a-f]{32}$/);
  });

  it('is kept while automation is off', async () => {
    const { store } = await startWithAutomation();

    store.getState().setAutomationEnabled(false);
    store.getState().setAutomationEnabled(true);

    expect(store.getState().automation.token).toBe(token);
  });

  it('is refused once it has been regenerated', async () => {
    const { store, sendCommand } = await startWithAutomation();
    store.getState().regenerateAutomationToken();

    await sendCommand(ACTIONS.mute);

    expect(store.getState().automation.lastRefusal.cause).toBe('wrongToken');
  });
});

describe('the test command', () => {
  it.each([
    ['the alert', {}, { alert: { outcome: 'played' } }],
    ['the refusal', { automation: {} }, { refusalCause: 'automationOff' }],
  ])('resolves to %s', async (_description, options, expectedResult) => {
    const { services } = await startWithAutomation(options);

    expect(await services.automation.sendTestCommand()).toMatchObject(
      expectedResult,
    );
  });

  it('resolves to null when its broadcast does not arrive', async () => {
    const { adapters, services } = await startWithAutomation();
    jest.spyOn(adapters.automationSender, 'sendBroadcast').mockResolvedValue();

    const result = services.automation.sendTestCommand();
    await adapters.clock.advanceTime(15000);

    expect(await result).toBeNull();
  });
});
