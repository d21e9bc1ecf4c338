import { readFileSync } from 'node:fs';
import { parseBackup, serializeBackup } from '../../src/domain/backup';
import { createState } from '../../test/domain/builders';
import storageFormat1 from '../../test/fixtures/formats/storage-1.json';
import { annRule, chatRule, knockPattern } from '../../test/testData';

const backupText = readFileSync(
  require.resolve('../../test/fixtures/formats/backup-1.json'),
  'utf8',
);
const { format, version, ...content } = JSON.parse(backupText);

function parseChangedBackup(changes) {
  return parseBackup(
    JSON.stringify({ format, version, ...content, ...changes }),
  );
}

describe('parseBackup', () => {
  it('parses backup format 1 without loss', () => {
    expect(parseBackup(backupText)).toMatchObject({ content });
  });

  it.each([
    ['a byte order mark', `\ufeff${backupText}`],
    ['CRLF line endings', backupText.replaceAll('\n', '\r\n')],
    ['escaped letters', backupText.replaceAll('é', '\\u00e9')],
    ['reordered keys', JSON.stringify({ ...content, version, format })],
  ])('parses a backup saved with %s', (_, text) => {
    expect(parseBackup(text)).toMatchObject({ content });
  });

  it('does not import an entitlement', () => {
    expect(parseChangedBackup({ entitlement: { premium: true } })).toEqual(
      parseBackup(backupText),
    );
  });

  it.each([
    ['an empty file', 'foreign', ''],
    ['plain text', 'foreign', 'Shopping list'],
    ['JSON null', 'foreign', 'null'],
    ['the JSON of another app', 'foreign', '{"format":"notes","version":9}'],
    ['a truncated backup', 'damaged', backupText.slice(0, -10)],
    ['a comment', 'damaged', `// Mine\n${backupText}`],
    ['version 2', 'newer', '{"format":"thrum-backup","version":2}'],
    ['Latin-1', 'notUtf8', Buffer.from(backupText, 'latin1').toString()],
    [
      'UTF-16',
      'notUtf8',
      Buffer.from(`\ufeff${backupText}`, 'utf16le').toString(),
    ],
  ])('refuses %s as %s', (_, error, text) => {
    expect(parseBackup(text)).toEqual({ error });
  });

  it.each([
    ['version', { version: undefined }],
    ['version', { version: '2' }],
    ['appRules', { appRules: undefined }],
    ['appRules', { appRules: [chatRule, chatRule] }],
    [
      'appRules.0.repeatCount',
      { appRules: [{ ...chatRule, repeatCount: '3' }] },
    ],
    ['appRules.0.keywords.0', { appRules: [{ ...chatRule, keywords: [' '] }] }],
    ['contactRules', { contactRules: [annRule, { ...annRule, id: 'other' }] }],
    [
      'customPatterns.0.id',
      { customPatterns: [{ ...knockPattern, id: 'tap' }] },
    ],
    [
      'customPatterns.0.segments',
      { customPatterns: [{ ...knockPattern, segments: [0, 0] }] },
    ],
    [
      'customPatterns.0.segments.1',
      { customPatterns: [{ ...knockPattern, segments: [0, -1] }] },
    ],
    ['settings', { settings: [] }],
    ['settings.quietStart', { settings: { quietStart: '7:00' } }],
  ])('names the invalid value at %s (%#)', (path, changes) => {
    expect(parseChangedBackup(changes)).toEqual({
      error: 'invalidValue',
      path,
    });
  });

  it.each([
    ['appRules.0.patternId', { customPatterns: [] }],
    [
      'contactRules.0.patternId',
      { contactRules: [{ ...annRule, patternId: 'Heartbeat' }] },
    ],
    ['settings.globalPatternId', { settings: { globalPatternId: 'other' } }],
    [
      'settings.disconnectPatternId',
      { settings: { disconnectPatternId: 'other' } },
    ],
    ['chime.patternId', { chime: { patternId: 'other' } }],
  ])('names the unknown pattern at %s', (path, changes) => {
    expect(parseChangedBackup(changes)).toEqual({
      error: 'invalidValue',
      path,
    });
  });

  describe('the size of a stored slice', () => {
    function createRules(length) {
      return Array.from({ length }, (_, index) => ({
        packageName: `com.example.app${index}`,
      }));
    }

    it('allows 5,000 app rules', () => {
      const result = parseChangedBackup({ appRules: createRules(5000) });

      expect(result.content.appRules).toHaveLength(5000);
    });

    it('includes the defaults of absent fields', () => {
      const result = parseChangedBackup({ appRules: createRules(12000) });

      expect([result.error, result.path]).toEqual(['invalidValue', 'appRules']);
    });

    it('is measured in UTF-8 bytes', () => {
      const contactRules = [{ ...annRule, displayName: '会'.repeat(700000) }];

      const result = parseChangedBackup({ contactRules });

      expect([result.error, result.path]).toEqual([
        'invalidValue',
        'contactRules',
      ]);
    });
  });
});

describe('serializeBackup', () => {
  const uploadedSounds = storageFormat1['thrum.uploadedSounds'].value;

  function exportAndParse(slices) {
    return parseBackup(serializeBackup(createState(slices)));
  }

  it('writes what parseBackup reads back', () => {
    expect(exportAndParse({ ...content, uploadedSounds })).toMatchObject({
      content,
    });
  });

  it('writes only rules, patterns and settings', () => {
    const backup = JSON.parse(serializeBackup(createState()));

    expect(Object.keys(backup)).toEqual([
      'format',
      'version',
      'appRules',
      'contactRules',
      'customPatterns',
      'settings',
      'chime',
      'speech',
    ]);
  });

  it('writes the default for a pattern that storage lost', () => {
    const appRules = [{ ...chatRule, patternId: 'lost' }];

    expect(exportAndParse({ appRules })).toMatchObject({
      content: { appRules: [{ patternId: 'double' }] },
    });
  });

  it('keeps a name that contains the replacement character', () => {
    const contactRules = [{ ...annRule, displayName: 'Zo\ufffd' }];

    expect(exportAndParse({ contactRules })).toMatchObject({
      content: { contactRules },
    });
  });
});
