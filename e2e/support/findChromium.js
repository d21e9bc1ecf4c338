const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the full path of the first Chromium executable on `PATH`. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`PATH has none of: ${EXECUTABLE_NAMES.join(', ')}.`);
  }
  return executablePath;
}

module.exports = { findChromium };
