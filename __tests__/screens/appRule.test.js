import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  enterText,
  getButton,
  getHeading,
  getSwitch,
  moveSlider,
  postNotification,
  pressButton,
  pressRadio,
  pressSwitch,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import {
  chatApp,
  chatNotification,
  chatRule,
  getPresetSegments,
  knockPattern,
} from '../../test/testData';

async function openChatRule(options) {
  const runtime = await renderApp({ appRules: [chatRule], ...options });
  await pressButton('Chat');
  return runtime;
}

describe('switch', () => {
  it('picks a preset when a rule is first enabled', async () => {
    await openChatRule({ appRules: [] });

    await pressSwitch('Custom vibration');

    expect(
      screen.getByRole('radio', { name: /pulse/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('shows a disabled rule as Off on Home', async () => {
    await openChatRule();

    await pressSwitch('Custom vibration');
    await pressButton('Back');

    expect(getButton('Chat')).toHaveTextContent(/Off/);
  });
});

describe('pattern picker', () => {
  it('previews the chosen pattern', async () => {
    const { adapters } = await openChatRule();

    await pressRadio('Rising');

    expect(adapters.vibrator.playedSegments).toEqual([
      getPresetSegments('rising'),
    ]);
  });

  it('enables the rule', async () => {
    await openChatRule({ appRules: [] });

    await pressRadio('Rising');

    expect(getSwitch('Custom vibration')).toBeChecked();
  });

  it('assigns a custom pattern', async () => {
    await openChatRule({ premium: true, customPatterns: [knockPattern] });

    await pressRadio('Knock');
    await pressButton('Back');

    expect(getButton('Chat')).toHaveTextContent(/Knock/);
  });
});

describe('target', () => {
  it('explains the chosen target', async () => {
    await openChatRule({ connectionState: 'connected' });

    await pressRadio('Watch');

    expect(screen.getByText(/^Only your watch/)).toBeOnTheScreen();
  });

  it('warns about Watch when none is paired', async () => {
    await openChatRule();

    await pressRadio('Watch');

    expect(screen.getByText(/^No watch is paired/)).toBeOnTheScreen();
  });
});

describe('sound picker', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await openChatRule({ connectionState: 'connected' }));
    await pressButton('Sound');
    await pressRadio('Bell');
  });

  it('previews the chosen sound', () => {
    expect(adapters.soundPlayer.playedSoundIds).toEqual(['bell']);
  });

  it('stops the preview when it closes', async () => {
    await pressButton('Close');

    expect(adapters.soundPlayer.isPlaying()).toBe(false);
  });

  it('shows the chosen sound in its row', async () => {
    await pressButton('Close');

    expect(getButton('Sound')).toHaveTextContent(/Bell/);
  });

  it('removes the sound with None', async () => {
    await pressRadio('None');
    await pressButton('Close');

    expect(getButton('Sound')).toHaveTextContent(/None/);
  });

  it('allows a sound without a pattern', async () => {
    await pressButton('Close');

    await pressRadio('Sound only');
    await pressButton('Test');

    expect(adapters.watchLink.playedMessages).toMatchObject([
      { segments: [], soundId: 'bell' },
    ]);
  });
});

describe('repeats', () => {
  it('shows the chosen count and interval in the row', async () => {
    await openChatRule({ premium: true });
    await pressButton('Repeat');

    await moveSlider('Repeats', 3);
    await moveSlider('Time between', 45);
    await pressButton('Close');

    expect(getButton('Repeat')).toHaveTextContent(/Every 45 s3 times/);
  });

  it('asks for exact alarms when the interval needs them', async () => {
    const { adapters } = await openChatRule({
      premium: true,
      appRules: [{ ...chatRule, repeatCount: 1 }],
    });
    adapters.powerSettings.status.canScheduleExactAlarms = false;
    await runAndSettle(adapters.appLifecycle.resumeApp);
    await pressButton('Repeat');

    await moveSlider('Time between', 60);

    expect(screen.getByText('Allow alarms and reminders')).toBeOnTheScreen();
  });
});

describe('keyword filter', () => {
  const openRuleWithKeywords = keywords =>
    openChatRule({ premium: true, appRules: [{ ...chatRule, keywords }] });

  async function addKeyword(keyword) {
    await enterText('Word or phrase', keyword);
    await pressButton('Add keyword');
  }

  it('moves a keyword from the field to the list', async () => {
    await openRuleWithKeywords([]);

    await addKeyword(' urgent ');

    expect(getButton('Remove keyword urgent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('');
  });

  it('removes a keyword', async () => {
    await openRuleWithKeywords(['urgent']);

    await pressButton('Remove keyword urgent');

    expect(screen.queryByText('urgent')).toBeNull();
  });

  it.each([
    ['Type a word or phrase first.', [], ' '],
    ['That keyword is already in the list.', ['café'], 'CAFE'],
    ['Use at most 50 characters.', [], 'x'.repeat(51)],
    ['An app can have at most 20 keywords.', [...'abcdefghijklmnopqrst'], 'u'],
  ])('shows the error "%s"', async (expectedText, keywords, newKeyword) => {
    await openRuleWithKeywords(keywords);

    await addKeyword(newKeyword);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('asks before discarding a typed keyword', async () => {
    await openRuleWithKeywords([]);
    await enterText('Word or phrase', 'urgent');

    await pressButton('Back');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });
});

describe('read aloud', () => {
  it('reads the notifications of the app', async () => {
    const { adapters } = await openChatRule({
      premium: true,
      speech: { enabled: true },
    });

    await pressSwitch('Read aloud');
    await postNotification(adapters, chatNotification);
    await advanceClock(adapters, 2000);

    expect(adapters.speechEngine.spokenTexts).toEqual([
      expect.stringContaining('Lunch today?'),
    ]);
  });

  it('says when the feature itself is off', async () => {
    await openChatRule({ premium: true });

    await pressSwitch('Read aloud');

    expect(getSwitch('Read aloud')).toHaveTextContent(
      /Also turn on Read aloud/,
    );
  });
});

it.each([
  ['Played on your phone', 'phone', 'connected'],
  ['Played on your watch', 'watch', 'connected'],
  ['Failed · Watch unreachable', 'watch', 'disconnected'],
])('reports a test as "%s"', async (expectedText, target, connectionState) => {
  await openChatRule({ connectionState, appRules: [{ ...chatRule, target }] });

  await pressButton('Test');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the notification settings of the app', async () => {
  const { adapters } = await openChatRule();

  await pressButton('Avoid double vibrations');

  expect(adapters.systemUi.openedScreens).toEqual([
    {
      name: 'appNotificationSettings',
      params: { packageName: chatApp.packageName },
    },
  ]);
});

it('disables the rule when the app is blocked', async () => {
  await openChatRule({ premium: true, settings: { globalVibration: true } });

  await pressSwitch('Block this app');

  expect(getSwitch('Custom vibration')).not.toBeChecked();
});

it('hides the advanced options without advanced mode', async () => {
  await openChatRule({ premium: true, settings: { advancedMode: false } });

  expect(screen.queryByText('Keyword filter')).toBeNull();
  expect(screen.queryByText('Read aloud')).toBeNull();
});
