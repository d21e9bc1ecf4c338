import { fireEvent } from '@testing-library/react-native';
import {
  getHeading,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import { knockPattern } from '../../test/testData';

it('cancels on hardware back', async () => {
  await renderApp({ premium: true, customPatterns: [knockPattern] });
  await openTab('Customize');
  await pressButton('Knock');
  await pressButton('Delete pattern');

  // Android sends hardware back to an open Modal as this event.
  await runAndSettle(() =>
    fireEvent(getHeading('Delete “Knock”?'), 'requestClose'),
  );

  expect(queryButton('Cancel')).toBeNull();
  expect(getHeading('Edit pattern')).toBeOnTheScreen();
});
