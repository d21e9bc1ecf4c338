import { flushMicrotasks } from '../../../dev/flushMicrotasks';
import {
  readStoredSlice,
  throwOnNextCall,
} from '../../../test/runtime/adapterControls';
import { startTestRuntime } from '../../../test/startTestRuntime';
import {
  annRule,
  cafeApp,
  chatRule,
  doorbellSound,
  knockPattern,
  mailRule,
} from '../../../test/testData';

const configuration = {
  appRules: [
    {
      ...chatRule,
      patternId: knockPattern.id,
      soundId: 'bell',
      keywords: ['café'],
      repeatCount: 2,
    },
    mailRule,
  ],
  contactRules: [{ ...annRule, callSoundId: 'harp' }],
  customPatterns: [knockPattern],
  settings: { quietStart: '22:00', quietEnd: '07:00', delaySec: 2 },
  chime: { enabled: true, intervalMin: 15 },
  speech: { enabled: true, rate: 1.5 },
};

function readConfiguration(adapters) {
  return Object.keys(configuration).map(name =>
    readStoredSlice(adapters, name),
  );
}

/** Resolves to the source's `adapters` and the exported `fileName` and `text`. */
async function exportFile(options) {
  const { adapters, services } = await startTestRuntime(options);
  adapters.systemUi.responses.backupSave = true;
  await services.backup.exportBackup();
  return { adapters, ...adapters.systemUi.openedScreens.at(-1).params };
}

function readFile({ adapters, services }, text) {
  adapters.systemUi.responses.backupOpen = text;
  return services.backup.readBackup();
}

async function importFile(runtime, text) {
  const { content } = await readFile(runtime, text);
  runtime.services.backup.importBackup(content);
  await flushMicrotasks();
}

describe('exporting', () => {
  it('names the file after the date', async () => {
    const { fileName } = await exportFile();

    expect(fileName).toBe('thrum-backup-2027-01-11.json');
  });

  it('includes the configuration and nothing else', async () => {
    const { text } = await exportFile({
      premium: true,
      automation: { token: 'token' },
    });

    expect(Object.keys(JSON.parse(text))).toEqual([
      'format',
      'version',
      ...Object.keys(configuration),
    ]);
  });

  it('resolves to false when it is cancelled', async () => {
    const { services } = await startTestRuntime();

    expect(await services.backup.exportBackup()).toBe(false);
  });
});

describe('reading', () => {
  it('changes nothing', async () => {
    const { text } = await exportFile(configuration);
    const runtime = await startTestRuntime();
    const initialState = runtime.store.getState();

    await readFile(runtime, text);

    expect(runtime.store.getState()).toBe(initialState);
  });

  it.each([
    [null, null],
    [{ error: 'foreign' }, '{}'],
    [{ error: 'damaged' }, '{"format":"thrum-backup","vers'],
    [{ error: 'newer' }, '{"format":"thrum-backup","version":2}'],
    [{ error: 'tooLarge' }, ' '.repeat(5 * 1024 * 1024 + 1)],
  ])('resolves to %j without a valid file', async (expectedResult, text) => {
    expect(await readFile(await startTestRuntime(), text)).toEqual(
      expectedResult,
    );
  });

  it('reports a file that cannot be opened', async () => {
    const { adapters, services } = await startTestRuntime();
    throwOnNextCall(adapters.backupFile, 'openFile');

    expect(await services.backup.readBackup()).toEqual({ error: 'unreadable' });
  });
});

describe('importing', () => {
  it.each([
    ['a fresh install', {}],
    [
      'an install with other rules',
      { appRules: [{ ...cafeApp, enabled: true, patternId: 'tap' }] },
    ],
  ])('gives %s the exported state', async (_description, options) => {
    const source = await exportFile({ premium: true, ...configuration });
    const runtime = await startTestRuntime(options);

    await importFile(runtime, source.text);

    expect(readConfiguration(runtime.adapters)).toEqual(
      readConfiguration(source.adapters),
    );
  });

  it('stores everything in one transaction', async () => {
    const { text } = await exportFile(configuration);
    const runtime = await startTestRuntime();
    runtime.adapters.storage.writes = [];

    await importFile(runtime, text);

    expect(runtime.adapters.storage.writes).toHaveLength(1);
  });

  it.each([
    ['resets a missing upload to none', [], null],
    ['keeps an upload that is present', [doorbellSound], doorbellSound.id],
  ])('%s', async (_description, uploadedSounds, soundId) => {
    const { text } = await exportFile({
      uploadedSounds: [doorbellSound],
      appRules: [{ ...chatRule, soundId: doorbellSound.id }],
    });
    const runtime = await startTestRuntime({ uploadedSounds });

    await importFile(runtime, text);

    expect(runtime.store.getState().appRules).toMatchObject([{ soundId }]);
  });

  it('schedules the imported chime', async () => {
    const { text } = await exportFile(configuration);
    const runtime = await startTestRuntime({ premium: true });

    await importFile(runtime, text);

    expect(runtime.adapters.clock.alarmTime).toBe(
      Date.parse('2027-01-11T12:15Z'),
    );
  });
});
