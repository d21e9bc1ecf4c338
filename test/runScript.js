import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Runs `scripts/<fileName>` from the project's root and returns `{ status, stderr }`. */
export function runScript(fileName, argument) {
  const { status, stderr } = spawnSync(
    process.execPath,
    [path.join('scripts', fileName), argument],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return { status, stderr };
}
