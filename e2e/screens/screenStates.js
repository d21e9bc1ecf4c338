const {
  ACCESS_GRANTED,
  extendSeed,
  FREE_USER,
  FRESH_INSTALL,
  LONG_NAMES,
  NEW_BUYER,
  RESTRICTED_PHONE,
  SAMPLE_USER,
} = require('./seeds');
const {
  answerDialog,
  enterText,
  openTab,
  pressButton,
  pressControl,
  scrollToText,
} = require('./steps');

function defineState(name, seed, ...steps) {
  return { name, seed, steps: steps.flat() };
}

const addDeviceState = (seed, device) => extendSeed(seed, { device });
const openFeature = label => [openTab('customize.title'), pressButton(label)];
const openSetting = label => [openTab('settings.title'), pressButton(label)];
const openHistory = openTab('history.title');
const openPremium = pressButton('premium.upgrade');
const sendTestNotification = [
  ...openSetting('setupCheck.title'),
  pressButton('setupCheck.sendTest'),
];

/** Every screen and state, for the screenshots and the accessibility test. */
const SCREEN_STATES = [
  defineState('onboarding-access', FRESH_INSTALL),
  defineState(
    'onboarding-denied',
    FRESH_INSTALL,
    pressButton('onboarding.access.allow'),
    answerDialog('Deny'),
  ),
  defineState('onboarding-watch-question', ACCESS_GRANTED),
  defineState(
    'onboarding-watch-setup',
    ACCESS_GRANTED,
    pressButton('onboarding.watchQuestion.yes'),
  ),
  defineState(
    'watch-test-passed',
    SAMPLE_USER,
    openSetting('watchSetup.title'),
    pressButton('watchSetup.test.button'),
    scrollToText('watchSetup.test.success.title'),
  ),
  defineState(
    'watch-test-failed',
    RESTRICTED_PHONE,
    openSetting('watchSetup.title'),
    pressButton('watchSetup.test.button'),
    scrollToText('watchSetup.test.error.title'),
  ),

  defineState('apps', SAMPLE_USER),
  defineState('apps-no-rules', FREE_USER),
  defineState('apps-global-vibration', LONG_NAMES),
  defineState(
    'apps-loading',
    addDeviceState(FREE_USER, { appListMode: 'stalled' }),
  ),
  defineState(
    'apps-load-failed',
    addDeviceState(FREE_USER, { appListMode: 'failing' }),
  ),
  defineState(
    'apps-no-access-no-match',
    addDeviceState(SAMPLE_USER, {
      isAccessGranted: false,
      watchConnectionState: 'disconnected',
    }),
    enterText('apps.search', 'podcast'),
  ),
  defineState('apps-mute-sheet', SAMPLE_USER, pressButton('mute.turnOn')),
  defineState(
    'apps-muted',
    RESTRICTED_PHONE,
    pressButton('mute.turnOn'),
    pressButton('mute.quarterHour'),
  ),
  defineState(
    'apps-data-recovered',
    extendSeed(SAMPLE_USER, { app: { recoveryNotice: { isVisible: true } } }),
  ),

  defineState('rule', SAMPLE_USER, pressButton('Amble Messages')),
  defineState('rule-free', FREE_USER, pressButton('Burble Chat')),
  defineState('rule-long-names', LONG_NAMES, pressButton('Greater Northvale')),
  defineState(
    'rule-test-failed',
    FREE_USER,
    pressButton('Burble Chat'),
    pressControl('radio', 'targets.watch.label'),
    pressButton('common.test'),
  ),
  defineState(
    'rule-save-failed',
    addDeviceState(FREE_USER, { isStorageFull: true }),
    pressButton('Burble Chat'),
    pressControl('radio', 'presets.triple'),
  ),
  defineState(
    'rule-sound-sheet',
    LONG_NAMES,
    pressButton('Burble Chat'),
    pressButton('builtInSounds.marimba'),
  ),
  defineState(
    'rule-repeat-sheet',
    RESTRICTED_PHONE,
    pressButton('Amble Messages'),
    pressButton('repeat.title'),
  ),

  defineState('history', SAMPLE_USER, openHistory),
  defineState('history-empty', FREE_USER, openHistory),
  defineState('history-long-names', LONG_NAMES, openHistory),
  defineState(
    'history-event-sheet',
    LONG_NAMES,
    openHistory,
    pressButton('reasons.soundMissing.label'),
  ),
  defineState(
    'history-app-sheet',
    LONG_NAMES,
    openHistory,
    pressButton('history.filterByApp'),
  ),
  defineState(
    'history-no-match',
    LONG_NAMES,
    openHistory,
    pressButton('history.filterByApp'),
    pressControl('radio', 'Greater Northvale'),
    pressControl('radio', 'outcomes.failed'),
  ),
  defineState(
    'history-clear',
    SAMPLE_USER,
    openHistory,
    pressButton('history.clear.button'),
  ),

  defineState('customize', SAMPLE_USER, openTab('customize.title')),
  defineState('customize-free', FREE_USER, openTab('customize.title')),
  defineState('patterns', LONG_NAMES, openFeature(' 8')),
  defineState('pattern-editor', SAMPLE_USER, openFeature('Secret knock')),
  defineState('pattern-editor-new', NEW_BUYER, openFeature('patterns.new')),
  defineState(
    'pattern-editor-errors',
    NEW_BUYER,
    openFeature('patterns.new'),
    enterText('patternEditor.name', ''),
    enterText('patternEditor.string.label', '0,300,x'),
    enterText('patternEditor.morse.label', 'AO'),
  ),
  defineState(
    'pattern-editor-delete',
    LONG_NAMES,
    openFeature('Shave and'),
    pressButton('patternEditor.delete'),
  ),
  defineState(
    'pattern-editor-discard',
    NEW_BUYER,
    openFeature('patterns.new'),
    enterText('patternEditor.string.label', '0,300'),
    pressButton('common.back'),
  ),
  defineState('sounds', LONG_NAMES, openFeature('sounds.title')),
  defineState('sounds-free', FREE_USER, openFeature('sounds.title')),
  defineState(
    'sounds-rejected',
    SAMPLE_USER,
    openFeature('sounds.title'),
    pressButton('sounds.upload'),
    answerDialog('Studio take'),
  ),
  defineState('contacts', SAMPLE_USER, openFeature('contacts.title')),
  defineState('contacts-empty', NEW_BUYER, openFeature('contacts.title')),
  defineState(
    'contacts-advanced-mode-off',
    extendSeed(NEW_BUYER, { app: { settings: { advancedMode: false } } }),
    openFeature('contacts.title'),
  ),
  defineState(
    'contact-rule',
    LONG_NAMES,
    openFeature('contacts.title'),
    pressButton('Maximiliane'),
  ),
  defineState(
    'contact-removed',
    SAMPLE_USER,
    openFeature('contacts.title'),
    pressButton('Amara'),
    pressButton('contacts.remove'),
  ),
  defineState('chime', SAMPLE_USER, openFeature('chime.title')),
  defineState('chime-off', NEW_BUYER, openFeature('chime.title')),
  defineState(
    'chime-alarms-denied',
    RESTRICTED_PHONE,
    openFeature('chime.title'),
  ),
  defineState(
    'chime-pattern-sheet',
    LONG_NAMES,
    openFeature('chime.title'),
    pressButton('presets.tap'),
  ),
  defineState(
    'chime-locked',
    addDeviceState(SAMPLE_USER, { purchaseState: null }),
    openHistory,
    pressButton('sources.chime'),
    pressButton('history.open.Chime'),
  ),
  defineState('speech', SAMPLE_USER, openFeature('speech.title')),
  defineState(
    'speech-unavailable',
    RESTRICTED_PHONE,
    openFeature('speech.title'),
  ),
  defineState('widget', SAMPLE_USER, openFeature('widget.title')),
  defineState('automation', LONG_NAMES, openFeature('automation.title')),
  defineState('automation-off', NEW_BUYER, openFeature('automation.title')),

  defineState('premium', FREE_USER, openPremium),
  defineState(
    'premium-buying',
    FREE_USER,
    openPremium,
    pressButton('premium.buy'),
  ),
  defineState(
    'premium-cancelled',
    FREE_USER,
    openPremium,
    pressButton('premium.buy'),
    answerDialog('Cancel'),
  ),
  defineState(
    'premium-offline',
    addDeviceState(FREE_USER, { isOnline: false }),
    openPremium,
    pressButton('premium.buy'),
  ),
  defineState(
    'premium-pending',
    addDeviceState(FREE_USER, { purchaseState: 'pending' }),
    openPremium,
  ),
  defineState(
    'premium-nothing-to-restore',
    FREE_USER,
    openPremium,
    pressButton('premium.restore'),
  ),
  defineState('premium-unlocked', SAMPLE_USER, pressButton('premium.badge')),

  defineState('settings', LONG_NAMES, openTab('settings.title')),
  defineState('settings-free', FREE_USER, openTab('settings.title')),
  defineState('setup-check', SAMPLE_USER, openSetting('setupCheck.title')),
  defineState(
    'setup-check-problems',
    RESTRICTED_PHONE,
    openSetting('setupCheck.title'),
  ),
  defineState(
    'setup-check-help',
    FREE_USER,
    openSetting('setupCheck.title'),
    pressButton('help.doubleVibration.question'),
  ),
  defineState('setup-check-test-passed', SAMPLE_USER, sendTestNotification),
  defineState(
    'setup-check-test-denied',
    FREE_USER,
    sendTestNotification,
    answerDialog('Deny'),
  ),
  defineState(
    'setup-check-test-lost',
    addDeviceState(SAMPLE_USER, { isAccessGranted: false }),
    sendTestNotification,
    scrollToText('setupCheck.report.notReceived.title'),
  ),
  defineState('backup', SAMPLE_USER, openSetting('backup.title')),
  defineState(
    'backup-import',
    SAMPLE_USER,
    openSetting('backup.title'),
    pressButton('backup.export'),
    answerDialog('Save'),
    pressButton('backup.import'),
    answerDialog('Saved by Thrum'),
  ),
  defineState(
    'backup-damaged',
    SAMPLE_USER,
    openSetting('backup.title'),
    pressButton('backup.import'),
    answerDialog('damaged-backup'),
  ),
  defineState('about', FREE_USER, openSetting('about.subtitle')),
];

module.exports = { SCREEN_STATES };
