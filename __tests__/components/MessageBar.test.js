import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';

const MESSAGE = 'Played on your phone';

beforeEach(async () => {
  await renderApp({ premium: true });
  await pressButton('Chat');
  await pressButton('Test');
});

it('disappears by itself', async () => {
  await runAndSettle(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('restarts its timeout for a repeated message', async () => {
  await runAndSettle(() => jest.advanceTimersByTime(2000));
  await pressButton('Test');

  await runAndSettle(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

it('disappears when a sheet opens', async () => {
  await pressButton('Repeat');

  expect(
    screen.queryByText(MESSAGE, { includeHiddenElements: true }),
  ).toBeNull();
});

it('moves above the keyboard', async () => {
  const [overlay] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .findAllByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await runAndSettle(() =>
    fireEvent(overlay, 'layout', { nativeEvent: { layout }, persist() {} }),
  );

  await runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 544 },
    }),
  );

  expect(overlay).toHaveTextContent(MESSAGE);
  expect(overlay).toHaveStyle({ paddingBottom: 300 });
});
