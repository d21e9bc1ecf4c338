import { screen, within } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../test/renderApp';
import { annContact, annRule, getPresetSegments } from '../../test/testData';

function openContacts(contactRules) {
  return renderScreen('Customize', 'Contacts', {
    premium: true,
    connectionState: 'connected',
    contactRules,
  });
}

describe('adding', () => {
  function pickContact({ systemUi }, contact) {
    systemUi.responses.contactPicker = contact;
    return pressButton('Add a contact');
  }

  it('opens the rule of the picked contact', async () => {
    const { adapters } = await openContacts([]);

    await pickContact(adapters, annContact);

    expect(getHeading('Ann')).toBeOnTheScreen();
  });

  it('stays on the empty state when the picker is cancelled', async () => {
    const { adapters } = await openContacts([]);

    await pickContact(adapters, null);

    expect(getHeading('Feel who is writing')).toBeOnTheScreen();
  });

  it('adds no duplicate', async () => {
    const { adapters } = await openContacts([annRule]);

    await pickContact(adapters, annContact);
    await pressButton('Back');

    expect(screen.getAllByText('Ann')).toHaveLength(1);
  });

  it('reports a contact that already has a rule', async () => {
    const { adapters } = await openContacts([annRule]);

    await pickContact(adapters, annContact);

    expect(screen.getByText(/already in your list/)).toBeOnTheScreen();
  });
});

describe('a rule', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await openContacts([annRule]));
    await pressButton('Ann');
  });

  it.each(['Urgent', 'Same as the app'])(
    'shows the choice "%s" in the list',
    async patternName => {
      await pressRadio(patternName);
      await pressButton('Back');

      expect(within(getButton('Ann')).getByText(patternName)).toBeOnTheScreen();
    },
  );

  it.each(['Sound', 'Call sound'])('takes a "%s"', async rowName => {
    await pressButton(rowName);
    await pressRadio('Harp');
    await pressButton('Close');

    expect(within(getButton('Harp')).getByText(rowName)).toBeOnTheScreen();
  });

  it('says that calls are experimental and limited', () => {
    expect(screen.getByText('Experimental')).toBeOnTheScreen();
    expect(
      screen.getByText(/The watch platform limits this/),
    ).toBeOnTheScreen();
  });

  it('plays on Test', async () => {
    await pressButton('Test');

    expect(adapters.watchLink.playedMessages).toMatchObject([
      { segments: getPresetSegments('heartbeat') },
    ]);
  });

  it('can be deleted without swiping', async () => {
    await pressButton('Remove this person');

    expect(getHeading('Feel who is writing')).toBeOnTheScreen();
  });

  it('is restored by Undo', async () => {
    await pressButton('Remove this person');

    await pressButton('Undo');

    expect(getButton('Ann')).toHaveTextContent(/Heartbeat/);
  });
});
