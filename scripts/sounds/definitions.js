// A sound is a list of notes played with one timbre.
//
// - A note glides through the frequencies in `contourHz`.
// - A partial is a sine wave at `ratio` times the note's frequency, which must
//   stay below the 8 kHz Nyquist limit. Its amplitude falls to 1/e in `decayMs`.
//
// Watch speakers reproduce little below 700 Hz, so no note is lower.

const G5 = 783.99;
const A5 = 880;
const B5 = 987.77;
const C6 = 1046.5;
const D6 = 1174.66;
const E6 = 1318.51;
const G6 = 1567.98;
const A6 = 1760;
const B6 = 1975.53;
const C7 = 2093;
const D7 = 2349.32;
const E7 = 2637.02;
const G7 = 3135.96;
const A7 = 3520;
const C8 = 4186.01;

function createArpeggio({ frequenciesHz, intervalMs, durationMs }) {
  return frequenciesHz.map((frequencyHz, index) => ({
    startMs: index * intervalMs,
    durationMs,
    contourHz: [frequencyHz],
  }));
}

const SOUND_DEFINITIONS = [
  {
    id: 'marimba',
    timbre: {
      attackMs: 3,
      releaseMs: 120,
      partials: [
        { ratio: 1, gain: 1, decayMs: 95 },
        { ratio: 3.98, gain: 0.35, decayMs: 28 },
      ],
    },
    notes: [
      { startMs: 0, durationMs: 420, contourHz: [C6] },
      { startMs: 140, durationMs: 420, contourHz: [G5], gain: 0.85 },
      { startMs: 280, durationMs: 420, contourHz: [C6], gain: 0.9 },
      { startMs: 560, durationMs: 420, contourHz: [E6] },
    ],
  },
  {
    id: 'bell',
    timbre: {
      attackMs: 3,
      releaseMs: 500,
      partials: [
        { ratio: 1, gain: 1, decayMs: 450 },
        { ratio: 2, gain: 0.5, decayMs: 340 },
        { ratio: 2.76, gain: 0.35, decayMs: 220 },
        { ratio: 4.07, gain: 0.2, decayMs: 140 },
        { ratio: 5.4, gain: 0.1, decayMs: 70 },
      ],
    },
    notes: [
      { startMs: 0, durationMs: 1350, contourHz: [B5] },
      { startMs: 480, durationMs: 1350, contourHz: [G5] },
    ],
  },
  {
    id: 'chirp',
    timbre: {
      attackMs: 15,
      releaseMs: 35,
      partials: [
        { ratio: 1, gain: 1 },
        { ratio: 2, gain: 0.04 },
      ],
    },
    notes: [
      { startMs: 0, durationMs: 75, contourHz: [2000, 3300], gain: 0.8 },
      { startMs: 125, durationMs: 75, contourHz: [2100, 3450], gain: 0.9 },
      { startMs: 250, durationMs: 170, contourHz: [2200, 3600, 3000, 2300] },
    ],
  },
  {
    id: 'drop',
    timbre: {
      attackMs: 4,
      releaseMs: 60,
      partials: [
        { ratio: 1, gain: 1, decayMs: 75 },
        { ratio: 2, gain: 0.08, decayMs: 30 },
      ],
    },
    notes: [
      { startMs: 0, durationMs: 160, contourHz: [740, 1400, 1900] },
      {
        startMs: 340,
        durationMs: 130,
        contourHz: [950, 1750, 2300],
        gain: 0.6,
      },
    ],
  },
  {
    id: 'glass',
    timbre: {
      attackMs: 2,
      releaseMs: 400,
      // The first two partials beat at about 8 Hz.
      partials: [
        { ratio: 1, gain: 1, decayMs: 330 },
        { ratio: 1.003, gain: 0.55, decayMs: 380 },
        { ratio: 1.59, gain: 0.25, decayMs: 110 },
        { ratio: 2.32, gain: 0.2, decayMs: 50 },
      ],
    },
    notes: [
      { startMs: 0, durationMs: 450, contourHz: [D7], gain: 0.6 },
      { startMs: 130, durationMs: 1250, contourHz: [E7] },
    ],
  },
  {
    id: 'harp',
    timbre: {
      attackMs: 6,
      releaseMs: 350,
      partials: [
        { ratio: 1, gain: 1, decayMs: 270 },
        { ratio: 2, gain: 0.45, decayMs: 160 },
        { ratio: 3, gain: 0.18, decayMs: 90 },
      ],
    },
    notes: createArpeggio({
      frequenciesHz: [G5, B5, D6, E6, G6, B6],
      intervalMs: 105,
      durationMs: 950,
    }),
  },
  {
    id: 'knock',
    timbre: {
      attackMs: 2,
      releaseMs: 45,
      partials: [
        { ratio: 1, gain: 1, decayMs: 44 },
        { ratio: 1.47, gain: 0.3, decayMs: 20 },
        { ratio: 2.57, gain: 0.18, decayMs: 11 },
      ],
    },
    notes: [0, 130, 260].map(startMs => ({
      startMs,
      durationMs: 100,
      contourHz: [830, 790, 780],
    })),
  },
  {
    id: 'ping',
    timbre: {
      attackMs: 4,
      releaseMs: 150,
      partials: [
        { ratio: 1, gain: 1, decayMs: 105 },
        { ratio: 2, gain: 0.1, decayMs: 50 },
      ],
    },
    notes: [{ startMs: 0, durationMs: 480, contourHz: [A6] }],
  },
  {
    id: 'pulse',
    timbre: {
      attackMs: 8,
      releaseMs: 18,
      partials: [
        { ratio: 1, gain: 1 },
        { ratio: 3, gain: 0.28 },
        { ratio: 5, gain: 0.1 },
      ],
    },
    notes: [0, 150, 520, 670].map(startMs => ({
      startMs,
      durationMs: 100,
      contourHz: [A5],
    })),
  },
  {
    id: 'sonar',
    timbre: {
      attackMs: 25,
      releaseMs: 250,
      partials: [
        { ratio: 1, gain: 1, decayMs: 170 },
        { ratio: 0.985, gain: 0.1, decayMs: 400 },
        { ratio: 1.011, gain: 0.1, decayMs: 400 },
      ],
    },
    notes: [1, 0.45, 0.2].map((gain, index) => ({
      startMs: index * 600,
      durationMs: 680,
      contourHz: [1290, 1255],
      gain,
    })),
  },
  {
    id: 'sparkle',
    timbre: {
      attackMs: 3,
      releaseMs: 120,
      partials: [
        { ratio: 1, gain: 1, decayMs: 70 },
        { ratio: 1.5, gain: 0.15, decayMs: 40 },
      ],
    },
    notes: createArpeggio({
      frequenciesHz: [C8, G7, A7, E7, C8, G7, D7, A7, E7, C7],
      intervalMs: 60,
      durationMs: 320,
    }),
  },
  {
    id: 'whistle',
    timbre: {
      attackMs: 45,
      releaseMs: 80,
      partials: [
        { ratio: 1, gain: 1 },
        { ratio: 2, gain: 0.03 },
      ],
    },
    notes: [
      { startMs: 0, durationMs: 240, contourHz: [D6, A6, B6, B6] },
      {
        startMs: 320,
        durationMs: 620,
        contourHz: [G6, E6, D6, D6, E6, G6, A6, A6],
      },
    ],
  },
];

module.exports = { SOUND_DEFINITIONS };
