import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  openTab,
  pressButton,
  queryButton,
  renderScreen,
} from '../../test/renderApp';
import { chatRule, doorbellSound } from '../../test/testData';

const audioFile = {
  sourceUri: 'content://audio/1',
  fileName: 'Birds.mp3',
  durationMs: 3000,
  sizeBytes: 48000,
};

function openSounds(options) {
  return renderScreen('Customize', 'Sounds', { premium: true, ...options });
}

function uploadFile({ systemUi }, file) {
  systemUi.responses.soundPicker = file;
  return pressButton('Upload a sound');
}

it('lists the 12 built-in sounds for a free user', async () => {
  await openSounds({ premium: false });

  expect(screen.getAllByLabelText(/^Play /)).toHaveLength(12);
});

describe('preview', () => {
  it('plays the tapped sound', async () => {
    const { adapters } = await openSounds();

    await pressButton('Play Harp');

    expect(adapters.soundPlayer.playedSoundIds).toEqual(['harp']);
  });

  it.each(['Stop Harp', 'Back'])('stops on "%s"', async buttonName => {
    const { adapters } = await openSounds();
    await pressButton('Play Harp');

    await pressButton(buttonName);

    expect(adapters.soundPlayer.isPlaying()).toBe(false);
  });
});

describe('upload', () => {
  it('adds the file to the list', async () => {
    const { adapters } = await openSounds();

    await uploadFile(adapters, audioFile);

    expect(getButton('Play Birds')).toHaveTextContent(/3 s/);
  });

  it.each([
    [/Trim it/, { durationMs: 30001 }],
    [/larger than the limit of 2 MB/, { sizeBytes: 3000000 }],
    [/not audio/, { durationMs: null }],
  ])('rejects a file with the cause %s', async (expectedCause, fileFields) => {
    const { adapters } = await openSounds();

    await uploadFile(adapters, { ...audioFile, ...fileFields });

    expect(
      screen.getByRole('alert', { name: 'Sound must be 30 s or shorter' }),
    ).toHaveTextContent(expectedCause);
  });

  it('removes the rejection after a valid file', async () => {
    const { adapters } = await openSounds();
    await uploadFile(adapters, { ...audioFile, durationMs: 40000 });

    await uploadFile(adapters, audioFile);

    expect(screen.queryByText('Sound must be 30 s or shorter')).toBeNull();
  });

  it('reports a file that cannot be copied', async () => {
    const { adapters } = await openSounds();
    jest
      .spyOn(adapters.soundFiles, 'importFile')
      .mockRejectedValue(new Error('No space left on device.'));

    await uploadFile(adapters, audioFile);

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  });

  it('opens Premium for a free user', async () => {
    await openSounds({ premium: false });

    await pressButton('Upload a sound');

    expect(getHeading('Thrum Premium')).toBeOnTheScreen();
  });
});

describe('deleting a sound in use', () => {
  beforeEach(async () => {
    await openSounds({
      uploadedSounds: [doorbellSound],
      appRules: [{ ...chatRule, soundId: doorbellSound.id }],
    });
    await pressButton('Delete Doorbell');
  });

  it('says how many rules use it', () => {
    expect(screen.getByText(/^1 rule uses it/)).toBeOnTheScreen();
  });

  it('keeps it after Cancel', async () => {
    await pressButton('Cancel');

    expect(getButton('Play Doorbell')).toBeOnTheScreen();
  });

  it('removes it from the list', async () => {
    await pressButton('Delete');

    expect(queryButton('Play Doorbell')).toBeNull();
  });

  it('removes it from its rule', async () => {
    await pressButton('Delete');
    await pressButton('Back');
    await openTab('Apps');

    expect(getButton('Chat')).toHaveTextContent(/Triple · Phone/);
  });
});
