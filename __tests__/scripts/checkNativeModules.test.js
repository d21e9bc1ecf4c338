import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runScript } from '../../test/runScript';

const FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/nativeModules');
const ADAPTER_PATH = 'src/adapters/lamp.js';
const PHONE_KOTLIN_PATH = 'android/app/src/main/java/Lamp.kt';
const WATCH_KOTLIN_PATH = 'android/wear/src/main/java/LampService.kt';

let projectDirectory;

function replaceInFile(relativePath, original, replacement) {
  const filePath = path.join(projectDirectory, relativePath);
  const source = fs.readFileSync(filePath, 'utf8');
  fs.writeFileSync(filePath, source.replaceAll(original, replacement));
}

function runCheck() {
  return runScript('checkNativeModules.js', projectDirectory);
}

beforeEach(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'native-modules-'));
  fs.cpSync(FIXTURE_PATH, projectDirectory, { recursive: true });
});

afterEach(() => {
  fs.rmSync(projectDirectory, { recursive: true });
});

it('passes when the adapter, the module and the manifests agree', () => {
  expect(runCheck()).toEqual({ status: 0, stderr: '' });
});

it.each([
  {
    mismatch: 'the module names differ',
    edit: [PHONE_KOTLIN_PATH, '"ThrumLamp"', '"ThrumLight"'],
    expected: 'ThrumLamp: no Kotlin module has this NAME',
  },
  {
    mismatch: 'the method names differ',
    edit: [PHONE_KOTLIN_PATH, 'fun turnOn', 'fun switchOn'],
    expected: 'ThrumLamp.turnOn: no @ReactMethod has this name',
  },
  {
    mismatch: 'the annotation is commented out',
    edit: [PHONE_KOTLIN_PATH, '@ReactMethod(', '// @ReactMethod('],
    expected: 'ThrumLamp.isOn: no @ReactMethod has this name',
  },
  {
    mismatch: 'the argument counts differ',
    edit: [PHONE_KOTLIN_PATH, 'level: Double,', ''],
    expected: 'turnOn: argument count is 2 in the adapter and 1 in Kotlin',
  },
  {
    mismatch: 'no adapter calls a method',
    edit: [ADAPTER_PATH, 'ThrumLamp.isOn()', 'true'],
    expected: 'ThrumLamp.isOn: no adapter calls it',
  },
  {
    mismatch: 'an adapter exports a method without calling it',
    edit: [ADAPTER_PATH, '() => ThrumLamp.isOn()', 'ThrumLamp.isOn'],
    expected: 'Use ThrumLamp only as ThrumLamp.method(…)',
  },
  {
    mismatch: 'a module is not registered',
    edit: [PHONE_KOTLIN_PATH, 'LampModule.NAME to ::LampModule', ''],
    expected: 'LampModule: not registered',
  },
  {
    mismatch: 'a name is registered with another class',
    edit: [PHONE_KOTLIN_PATH, '::LampModule', '::ClockModule'],
    expected: 'LampModule: not registered',
  },
  {
    mismatch: 'the phone manifest names a missing class',
    edit: [PHONE_KOTLIN_PATH, 'class LampReceiver', ''],
    expected: 'app.thrum.LampReceiver: the manifest names a class',
  },
  {
    mismatch: 'the watch manifest names a class in another package',
    edit: [WATCH_KOTLIN_PATH, 'app.thrum.wear', 'app.thrum.wear.lamp'],
    expected: 'app.thrum.wear.LampService: the manifest names a class',
  },
  {
    mismatch: 'there are no methods',
    edit: [PHONE_KOTLIN_PATH, '@ReactMethod', '@Keep'],
    expected: 'Found no @ReactMethod',
  },
])('fails when $mismatch', ({ edit, expected }) => {
  replaceInFile(...edit);

  expect(runCheck()).toEqual({
    status: 1,
    stderr: expect.stringContaining(expected),
  });
});
