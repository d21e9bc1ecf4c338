import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton, renderApp } from '../../test/renderApp';

function renderWithFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  return renderApp();
}

it.each([
  ['truncates', 1, 1],
  ['wraps', 2, undefined],
])(
  '%s the name of an app at font scale %d',
  async (_, fontScale, expectedLineLimit) => {
    await renderWithFontScale(fontScale);

    expect(screen.getByText('Café Finder').props.numberOfLines).toBe(
      expectedLineLimit,
    );
  },
);

it('stacks the options of a segmented control at font scale 2', async () => {
  await renderWithFontScale(2);

  await pressButton('Chat');

  expect(screen.getByLabelText('Play on')).not.toHaveStyle({
    flexDirection: 'row',
  });
});
