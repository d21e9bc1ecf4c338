const SAMPLE_RATE_HZ = 16000;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;

// A speaker amplifier that leaves standby can cut off the first samples.
const LEADING_SILENCE_MS = 30;

// Hearing integrates energy over about 200 ms. There is no frequency weighting,
// since A-weighting is within 1.5 dB of flat from 700 Hz to 5 kHz.
const LOUDNESS_WINDOW_MS = 200;
const TARGET_LOUDNESS_DBFS = -13;

/** Interpolates between the evenly spaced points of `contourHz`, for `progress` in [0, 1). */
function getFrequencyHz(contourHz, progress) {
  const position = progress * (contourHz.length - 1);
  const startHz = contourHz[Math.floor(position)];
  const endHz = contourHz[Math.ceil(position)];
  return startHz * (endHz / startHz) ** (position % 1);
}

/** A raised cosine, which starts and ends a note without a click. */
function getFadeGain(elapsedMs, fadeMs) {
  return (1 - Math.cos(Math.PI * Math.min(elapsedMs / fadeMs, 1))) / 2;
}

function sumPartials(partials, phase, elapsedMs) {
  return partials.reduce(
    (sum, { ratio, gain, decayMs = Infinity }) =>
      sum + gain * Math.exp(-elapsedMs / decayMs) * Math.sin(ratio * phase),
    0,
  );
}

function renderNote({ durationMs, contourHz, gain = 1 }, timbre) {
  const samples = new Float64Array(durationMs * SAMPLES_PER_MS);
  let phase = 0;
  for (let index = 0; index < samples.length; index++) {
    const elapsedMs = index / SAMPLES_PER_MS;
    samples[index] =
      gain *
      getFadeGain(elapsedMs, timbre.attackMs) *
      getFadeGain(durationMs - elapsedMs, timbre.releaseMs) *
      sumPartials(timbre.partials, phase, elapsedMs);
    const frequencyHz = getFrequencyHz(contourHz, elapsedMs / durationMs);
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  }
  return samples;
}

function mixNotes(notes, timbre) {
  const endMs = Math.max(...notes.map(note => note.startMs + note.durationMs));
  const mix = new Float64Array((LEADING_SILENCE_MS + endMs) * SAMPLES_PER_MS);
  for (const note of notes) {
    const offset = (LEADING_SILENCE_MS + note.startMs) * SAMPLES_PER_MS;
    renderNote(note, timbre).forEach((sample, index) => {
      mix[offset + index] += sample;
    });
  }
  return mix;
}

function getMaxWindowRms(samples) {
  const windowLength = LOUDNESS_WINDOW_MS * SAMPLES_PER_MS;
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2;
    if (index >= windowLength) {
      energy -= samples[index - windowLength] ** 2;
    }
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return Math.sqrt(maxEnergy / windowLength);
}

/** Returns the samples of a sound definition, scaled to `TARGET_LOUDNESS_DBFS`. */
function renderSound({ id, notes, timbre }) {
  const mix = mixNotes(notes, timbre);
  const gain = 10 ** (TARGET_LOUDNESS_DBFS / 20) / getMaxWindowRms(mix);
  const samples = mix.map(sample => sample * gain);
  if (samples.some(sample => Math.abs(sample) > 1)) {
    throw new RangeError(
      `Sound "${id}" clips at ${TARGET_LOUDNESS_DBFS} dBFS. Increase decayMs.`,
    );
  }
  return samples;
}

module.exports = { SAMPLE_RATE_HZ, renderSound };
