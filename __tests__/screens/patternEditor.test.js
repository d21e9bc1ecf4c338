import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  enterText,
  getButton,
  getHeading,
  openTab,
  pressButton,
  pressButtonsAtOnce,
  pressHardwareBack,
  renderApp,
  renderScreen,
  runAndSettle,
} from '../../test/renderApp';
import { chatRule, knockPattern } from '../../test/testData';

function openEditor(tileName, options) {
  return renderScreen('Customize', tileName, {
    premium: true,
    customPatterns: [knockPattern],
    ...options,
  });
}

const getStringField = () => screen.getByLabelText('Pattern string');

const advanceTimers = durationMs =>
  act(async () => jest.advanceTimersByTime(durationMs));

/** Resolves to a function that ends the touch. */
async function touchPad() {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const controller = createGestureController(gesture);
  await act(async () => controller.begin());
  return () => act(async () => controller.end());
}

async function holdPad(durationMs) {
  const releasePad = await touchPad();
  await advanceTimers(durationMs);
  await releasePad();
}

describe('tap pad', () => {
  it('records holds and the pauses between them', async () => {
    await openEditor('New pattern');

    await holdPad(300);
    await advanceTimers(150);
    await holdPad(600);

    expect(getStringField()).toHaveDisplayValue('0,300,150,600');
  });

  it('draws a pulse while it is held', async () => {
    await openEditor('New pattern');

    await touchPad();
    await advanceTimers(500);

    expect(screen.getByLabelText('1 pulse: long')).toBeOnTheScreen();
  });

  it('vibrates while it is held', async () => {
    const { adapters } = await openEditor('New pattern');

    await touchPad();

    expect(adapters.vibrator.playedSegments).toEqual([[0, 10000]]);
  });

  it('stops vibrating when it is released', async () => {
    const { adapters } = await openEditor('New pattern');

    await holdPad(300);

    expect(adapters.vibrator.cancelCount).toBe(1);
  });

  it('stops vibrating when the screen closes during a hold', async () => {
    const { adapters } = await openEditor('New pattern');
    await touchPad();

    await pressHardwareBack();

    expect(adapters.vibrator.cancelCount).toBe(1);
  });

  it.each([
    ['activate', '0,150'],
    ['longpress', '0,500'],
  ])(
    'adds a pulse for the TalkBack action %s',
    async (actionName, expectedString) => {
      await openEditor('New pattern');

      fireEvent(getButton(/^Tap pad/), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(getStringField()).toHaveDisplayValue(expectedString);
    },
  );

  it('says when the pattern is full', async () => {
    await openEditor('New pattern');

    await enterText('Pattern string', '0,10000,10000,10000');

    expect(getButton('This pattern is as long as it can be')).toBeDisabled();
  });
});

describe('Undo and Start over', () => {
  beforeEach(() => openEditor('Knock'));

  it('undoes the last tap', async () => {
    await holdPad(300);

    await pressButton('Undo');

    expect(getStringField()).toHaveDisplayValue('0,260,140,110');
  });

  it('removes the last pulse when there is no change to undo', async () => {
    await pressButton('Undo');

    expect(getStringField()).toHaveDisplayValue('0,260');
  });

  it('empties the pattern', async () => {
    await pressButton('Start over');

    expect(screen.getByText('0 pulses')).toBeOnTheScreen();
  });

  it('undoes Start over', async () => {
    await pressButton('Start over');

    await pressButton('Undo');

    expect(getStringField()).toHaveDisplayValue('0,260,140,110');
  });
});

describe('pattern string', () => {
  it.each([
    [/only digits and commas/, '0,-300'],
    [/number is missing/, '0,300,'],
    [/at least two numbers/, '300'],
    [/at most 64 numbers/, Array(65).fill(10).join()],
    [/can be at most 10000/, '0,10001'],
    [/add up to at most 30000/, '1,10000,10000,10000'],
    [/longer than 0/, '300,0'],
  ])('shows the error %s', async (expectedText, patternString) => {
    await openEditor('New pattern');

    await enterText('Pattern string', patternString);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('is copied to the clipboard', async () => {
    const { adapters } = await openEditor('Knock');

    await pressButton('Copy: Pattern string');

    expect(adapters.clipboard.text).toBe('0,260,140,110');
  });

  it('is replaced by Paste', async () => {
    const { adapters } = await openEditor('Knock');
    adapters.clipboard.text = '0,900';

    await pressButton('Paste');

    expect(getStringField()).toHaveDisplayValue('0,900');
  });

  it('is kept when the clipboard is empty', async () => {
    await openEditor('Knock');

    await pressButton('Paste');

    expect(screen.getByText('There is nothing to paste.')).toBeOnTheScreen();
    expect(getStringField()).toHaveDisplayValue('0,260,140,110');
  });

  it('is hidden without advanced mode', async () => {
    await openEditor('Knock', { settings: { advancedMode: false } });

    expect(screen.queryByLabelText('Pattern string')).toBeNull();
  });
});

describe('Morse code', () => {
  beforeEach(() => openEditor('New pattern'));

  it('turns letters into the pattern', async () => {
    await enterText('Morse code', 'et');

    await pressButton('Use pattern');

    expect(getStringField()).toHaveDisplayValue('0,120,360,360');
  });

  it.each([
    ['R2', 'Use only the letters A to Z.'],
    ['ABCDE', 'Use at most 4 letters.'],
  ])('refuses %s with "%s"', async (letters, expectedText) => {
    await enterText('Morse code', letters);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });
});

it('previews the pattern', async () => {
  const { adapters } = await openEditor('Knock');

  await pressButton('Preview');

  expect(adapters.vibrator.playedSegments).toEqual([knockPattern.segments]);
});

describe('Save', () => {
  it('adds a pattern under its name', async () => {
    await openEditor('New pattern');
    await holdPad(500);
    await enterText('Name', 'Doorbell');

    await pressButton('Save');

    expect(getButton('Doorbell')).toHaveTextContent(/0\.5 s/);
  });

  it('adds one pattern for a double tap', async () => {
    await openEditor('New pattern');
    await holdPad(500);

    await pressButtonsAtOnce('Save', 'Save');

    expect(screen.getAllByText('My pattern 1')).toHaveLength(1);
  });

  it('replaces an edited pattern', async () => {
    await openEditor('Knock');
    await enterText('Pattern string', '0,2500');

    await pressButton('Save');

    expect(getButton('Knock')).toHaveTextContent(/2\.5 s/);
  });

  it('refuses an empty pattern', async () => {
    await openEditor('New pattern');

    await pressButton('Save');

    expect(screen.getByText('Tap out a pattern first.')).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Give the pattern a name.'],
    ['x'.repeat(60), /^Use at most \d+ characters/],
    ['KNOCK', 'Another pattern already has this name.'],
    ['Heartbeat', 'Another pattern already has this name.'],
  ])('refuses the name "%s"', async (name, expectedText) => {
    await openEditor('New pattern');
    await holdPad(500);
    await enterText('Name', name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('suggests a name that is not taken', async () => {
    await openEditor('New pattern', {
      customPatterns: [{ ...knockPattern, name: 'My pattern 1' }],
    });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My pattern 2');
  });
});

it('edits the pattern that is tapped while the editor of another one opens', async () => {
  const buzzPattern = { id: 'pattern-buzz', name: 'Buzz', segments: [0, 900] };
  await renderApp({
    premium: true,
    customPatterns: [knockPattern, buzzPattern],
  });
  await openTab('Customize');
  const buzzTile = getButton('Buzz');
  await pressButton('Knock');

  await runAndSettle(() => fireEvent.press(buzzTile));

  expect(getStringField()).toHaveDisplayValue('0,900');
});

describe('leaving', () => {
  it('asks nothing without changes', async () => {
    await openEditor('Knock');

    await pressButton('Back');

    expect(getHeading('Customize')).toBeOnTheScreen();
  });

  it('keeps the changes after Keep editing', async () => {
    await openEditor('Knock');
    await enterText('Pattern string', '0,2500');

    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(getStringField()).toHaveDisplayValue('0,2500');
  });

  it('drops the changes after Discard', async () => {
    await openEditor('Knock');
    await enterText('Name', 'Renamed');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getButton('Knock')).toBeOnTheScreen();
  });
});

describe('deleting a pattern in use', () => {
  beforeEach(async () => {
    await openEditor('Knock', {
      appRules: [{ ...chatRule, patternId: knockPattern.id }],
    });
    await pressButton('Delete pattern');
  });

  it('says how often it is used', () => {
    expect(screen.getByText(/^It is used in 1 place/)).toBeOnTheScreen();
  });

  it('removes it from the list', async () => {
    await pressButton('Delete');

    expect(getButton('See all 7')).toBeOnTheScreen();
  });

  it('resets its rule to the default preset', async () => {
    await pressButton('Delete');
    await openTab('Apps');

    expect(getButton('Chat')).toHaveTextContent(/Double/);
  });
});
