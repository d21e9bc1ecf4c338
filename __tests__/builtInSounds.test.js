import fs from 'node:fs';
import path from 'node:path';
import { SOUND_DEFINITIONS } from '../scripts/sounds/definitions';
import { SAMPLE_RATE_HZ, renderSound } from '../scripts/sounds/synthesizer';
import { encodeWav } from '../scripts/sounds/wav';
import builtInSounds from '../src/domain/builtInSounds.json';

const SOUND_DIRECTORY = path.join(__dirname, '../android/shared/res/raw');
const SAMPLE_RATE_OFFSET = 24;
const DATA_OFFSET = 44;

function decodeWav(wav) {
  const samples = [];
  for (let offset = DATA_OFFSET; offset < wav.length; offset += 2) {
    samples.push(wav.readInt16LE(offset) / 32768);
  }
  return { samples, samplesPerMs: wav.readUInt32LE(SAMPLE_RATE_OFFSET) / 1000 };
}

function getRmsDbfs(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

function getPeakDbfs(samples) {
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

function getMaxWindowRmsDbfs(samples, windowLength) {
  const hopLength = windowLength / 40;
  const levels = [];
  for (let end = windowLength; end <= samples.length; end += hopLength) {
    levels.push(getRmsDbfs(samples.slice(end - windowLength, end)));
  }
  return Math.max(...levels);
}

it('has 12 built-in sounds', () => {
  expect(builtInSounds).toHaveLength(12);
});

it('has no sound file outside the catalog', () => {
  const fileNames = fs
    .readdirSync(SOUND_DIRECTORY)
    .filter(fileName => fileName.endsWith('.wav'));

  expect(fileNames.sort()).toEqual(
    builtInSounds.map(({ id }) => `sound_${id}.wav`).sort(),
  );
});

describe.each(builtInSounds)('$id', ({ id, durationMs, sizeBytes }) => {
  const wav = fs.readFileSync(path.join(SOUND_DIRECTORY, `sound_${id}.wav`));
  const { samples, samplesPerMs } = decodeWav(wav);

  it('matches its catalog entry', () => {
    expect({
      durationMs: samples.length / samplesPerMs,
      sizeBytes: wav.length,
    }).toEqual({ durationMs, sizeBytes });
  });

  it('is the output of its definition', () => {
    const definition = SOUND_DEFINITIONS.find(sound => sound.id === id);

    const expectedWav = encodeWav(renderSound(definition), SAMPLE_RATE_HZ);

    expect(wav.equals(expectedWav)).toBe(true);
  });

  it('is shorter than 2 s', () => {
    expect(samples.length / samplesPerMs).toBeLessThan(2000);
  });

  it('is within 0.5 dB of -13 dBFS in its loudest 200 ms', () => {
    const loudnessDbfs = getMaxWindowRmsDbfs(samples, 200 * samplesPerMs);

    expect(loudnessDbfs).toBeCloseTo(-13, 0);
  });

  it('has 1 dB of headroom', () => {
    expect(getPeakDbfs(samples)).toBeLessThan(-1);
  });

  it('fades to silence', () => {
    expect(getPeakDbfs(samples.slice(-samplesPerMs))).toBeLessThan(-50);
  });
});
