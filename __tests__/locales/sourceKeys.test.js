import fs from 'node:fs';
import path from 'node:path';
import { DEFAULT_LANGUAGE } from '../../src/domain/language';
import { listUndefinedKeys } from '../../test/locales/messages';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const LITERAL_KEY_CALL = /\b(?:t|translateText)\(\s*'([^']+)'/g;

function listLiteralKeys() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(filePath => /\.jsx?$/.test(filePath))
    .map(filePath =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'),
    )
    .flatMap(source => [...source.matchAll(LITERAL_KEY_CALL)])
    .map(([, key]) => key);
}

it('defines in English every literal key that src/ translates', () => {
  const literalKeys = listLiteralKeys();

  expect(literalKeys).not.toHaveLength(0);
  expect(listUndefinedKeys(DEFAULT_LANGUAGE, literalKeys)).toEqual([]);
});
