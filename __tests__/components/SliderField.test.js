import { getButton, pressButton, renderScreen } from '../../test/renderApp';

function openSpeechRate(rate) {
  return renderScreen('Customize', 'Read aloud', {
    premium: true,
    speech: { rate },
  });
}

it.each([
  ['Increase', 1.1, 1.2],
  ['Decrease', 0.8, 0.7],
  ['Increase', 1.95, 2],
])(
  'steps with %s from %d to exactly %d',
  async (direction, rate, expectedRate) => {
    const { store } = await openSpeechRate(rate);

    await pressButton(`${direction}: Speech rate`);

    expect(store.getState().speech.rate).toBe(expectedRate);
  },
);

it.each([
  ['Decrease', 0.5],
  ['Increase', 2],
])('disables %s at %d', async (direction, rate) => {
  await openSpeechRate(rate);

  expect(getButton(`${direction}: Speech rate`)).toBeDisabled();
});
