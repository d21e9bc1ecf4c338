import { AppRegistry, NativeModules } from 'react-native';
import { createFakeAdapters } from '../dev/createFakeAdapters';
import { flushMicrotasks } from '../dev/flushMicrotasks';
import { createTestAdapters } from '../test/startTestRuntime';
import {
  chatNotification,
  chatRule,
  getPresetSegments,
} from '../test/testData';

const MAX_DATE_FNS_MODULE_COUNT = 30;

let mockPhone;

jest.mock('@react-native-async-storage/async-storage', () => mockPhone.storage);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-notify-kit', () => ({}));

function listLoadedModules(pathPattern) {
  return Object.keys(require.cache).filter(modulePath =>
    pathPattern.test(modulePath),
  );
}

// Runs the phone's entry point with its real adapters, on fakes in place of the Kotlin modules.
beforeAll(async () => {
  mockPhone = await createTestAdapters({ appRules: [chatRule] });
  for (const [name, fake] of Object.entries(mockPhone)) {
    NativeModules[`Thrum${name[0].toUpperCase()}${name.slice(1)}`] = fake;
  }
  NativeModules.ThrumDeviceInfo.getLanguageTags = () => 'en-US';
  await mockPhone.notificationListener.postNotification(chatNotification);
  require('../index');
  await flushMicrotasks();
});

it('vibrates for a queued notification with no Activity', () => {
  expect(mockPhone.vibrator.playedSegments).toEqual([
    getPresetSegments('triple'),
  ]);
});

it('registers the component that MainActivity starts', () => {
  expect(AppRegistry.getAppKeys()).toContain('Thrum');
});

it('evaluates no screen module in a background start', () => {
  expect(
    listLoadedModules(
      /src.(screens|components|hooks)|react-native-paper|react-navigation/,
    ),
  ).toEqual([]);
});

it('evaluates only part of date-fns in a background start', () => {
  const moduleCount = listLoadedModules(/date-fns/).length;

  expect(moduleCount).toBeGreaterThan(0);
  expect(moduleCount).toBeLessThan(MAX_DATE_FNS_MODULE_COUNT);
});

it('has a fake for every adapter method', () => {
  const fakes = createFakeAdapters();

  const missingMethods = Object.entries(require('../src/adapters')).flatMap(
    ([adapterName, adapter]) =>
      Object.keys(adapter)
        .filter(
          methodName => typeof fakes[adapterName]?.[methodName] !== 'function',
        )
        .map(methodName => `${adapterName}.${methodName}`),
  );

  expect(missingMethods).toEqual([]);
});
