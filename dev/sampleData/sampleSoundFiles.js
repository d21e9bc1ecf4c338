const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const SAMPLE_SOUND_FILES = [
  { fileName: 'Wind chimes.mp3', durationMs: 3000, sizeBytes: 48 * KILOBYTE },
  { fileName: 'Piano loop.wav', durationMs: 30000, sizeBytes: 2 * MEGABYTE },
  { fileName: 'Voice memo.m4a', durationMs: 40000, sizeBytes: 640 * KILOBYTE },
  {
    fileName: 'Studio take.flac',
    durationMs: 20000,
    sizeBytes: 3.5 * MEGABYTE,
  },
  { fileName: 'Receipt.pdf', durationMs: null, sizeBytes: 112 * KILOBYTE },
].map((file, index) => ({
  ...file,
  sourceUri: `content://downloads/${index + 1}`,
}));
