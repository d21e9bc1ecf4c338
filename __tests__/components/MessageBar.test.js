import { screen } from '@testing-library/react-native';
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
