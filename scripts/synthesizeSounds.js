const fs = require('node:fs');
const path = require('node:path');
const { SOUND_DEFINITIONS } = require('./sounds/definitions');
const { SAMPLE_RATE_HZ, renderSound } = require('./sounds/synthesizer');
const { encodeWav } = require('./sounds/wav');

const OUTPUT_DIRECTORY = path.join(__dirname, '../android/shared/res/raw');
const CATALOG_PATH = path.join(__dirname, '../src/domain/builtInSounds.json');

const catalog = [];
for (const definition of SOUND_DEFINITIONS) {
  const { id } = definition;
  const samples = renderSound(definition);
  const wav = encodeWav(samples, SAMPLE_RATE_HZ);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `sound_${id}.wav`), wav);
  catalog.push({
    id,
    durationMs: (samples.length * 1000) / SAMPLE_RATE_HZ,
    sizeBytes: wav.length,
  });
}
fs.writeFileSync(CATALOG_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.table(catalog);
