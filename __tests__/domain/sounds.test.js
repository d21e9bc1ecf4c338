import {
  findUploadError,
  getSoundDurationMs,
  removeFileExtension,
} from '../../src/domain/sounds';
import { doorbellSound } from '../../test/testData';

it.each([
  [30000, 2097152, null],
  [1, 1, null],
  [30001, 1000, 'tooLong'],
  [1000, 2097153, 'tooLarge'],
  [40000, 2097153, 'tooLong'],
  [null, 2097153, 'tooLarge'],
  [null, 1000, 'notAudio'],
  [0, 0, 'notAudio'],
  [-1, 1000, 'notAudio'],
])(
  'gives an upload of %s ms and %i bytes the error %s',
  (durationMs, sizeBytes, expectedError) => {
    expect(findUploadError({ durationMs, sizeBytes })).toBe(expectedError);
  },
);

it.each([
  ['Doorbell.mp3', 'Doorbell'],
  ['take.2.FLAC', 'take.2'],
  ['Memo.3gp', 'Memo'],
  ['Memo 14.30', 'Memo 14.30'],
  ['Mr. Fox', 'Mr. Fox'],
  ['.ogg', '.ogg'],
])('names the file %j %j', (fileName, expectedName) => {
  expect(removeFileExtension(fileName)).toBe(expectedName);
});

it.each([
  [doorbellSound.id, 4000],
  ['deleted', 0],
  [null, 0],
])('gives sound %s a duration of %i ms', (soundId, expectedMs) => {
  expect(getSoundDurationMs([doorbellSound], soundId)).toBe(expectedMs);
});
