import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, runScript } from '../../test/runScript';

let outputDirectory;

function checkSourceMap(relativePaths) {
  const sourceMapPath = path.join(outputDirectory, 'bundle.map');
  const sources = relativePaths.map(relativePath =>
    path.join(PROJECT_DIRECTORY, relativePath),
  );
  fs.writeFileSync(sourceMapPath, JSON.stringify({ sources }));
  return runScript('checkReleaseBundle.js', sourceMapPath);
}

beforeEach(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'release-bundle-'));
});

afterEach(() => {
  fs.rmSync(outputDirectory, { recursive: true });
});

it('passes for the entry point, src/ and libraries', () => {
  expect(
    checkSourceMap(['index.js', 'src/App.jsx', 'node_modules/react/index.js']),
  ).toEqual({ status: 0, stderr: '' });
});

it.each(['dev/fakeClock.js', 'test/fakeBilling.js'])(
  'fails for %s',
  relativePath => {
    expect(checkSourceMap(['index.js', relativePath])).toEqual({
      status: 1,
      stderr: expect.stringContaining(relativePath),
    });
  },
);

it('fails for a source map without the entry point', () => {
  expect(checkSourceMap([])).toEqual({
    status: 1,
    stderr: expect.stringContaining('does not list index.js'),
  });
});
