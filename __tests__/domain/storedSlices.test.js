import {
  decodeSlice,
  DEFAULT_STORED_STATE,
  encodeSlice,
  getStorageKey,
  mergeSlice,
  STORED_SLICE_NAMES,
} from '../../src/domain/storedSlices';
import storageFormat1 from '../../test/fixtures/formats/storage-1.json';
import { chatRule, mailRule } from '../../test/testData';

const getStoredValue = sliceName => storageFormat1[`thrum.${sliceName}`].value;

describe('decodeSlice', () => {
  it.each(Object.entries(storageFormat1))(
    'decodes %s of storage format 1 without loss',
    (key, envelope) => {
      const sliceName = STORED_SLICE_NAMES.find(
        name => getStorageKey(name) === key,
      );

      expect(decodeSlice(sliceName, JSON.stringify(envelope))).toMatchObject({
        value: envelope.value,
        isIntact: true,
      });
    },
  );

  it.each(Object.entries(DEFAULT_STORED_STATE))(
    'reads back the encoded default of %s',
    (sliceName, value) => {
      expect(decodeSlice(sliceName, encodeSlice(value))).toEqual({
        value,
        isIntact: true,
      });
    },
  );

  it('reads an absent key as the default', () => {
    expect(decodeSlice('appRules', null)).toEqual({
      value: [],
      isIntact: true,
    });
  });

  it('gives an absent field its default', () => {
    expect(decodeSlice('settings', encodeSlice({ delaySec: 3 }))).toEqual({
      value: { ...DEFAULT_STORED_STATE.settings, delaySec: 3 },
      isIntact: true,
    });
  });

  it.each([
    ['appRules', ''],
    ['appRules', 'null'],
    ['appRules', '{"version":1,"value":[{"packageName":'],
    ['appRules', '{"version":2,"value":[]}'],
    ['appRules', '{"version":1,"value":{}}'],
    ['settings', '{"version":1}'],
    ['settings', '{"version":1,"value":null}'],
    ['settings', '{"version":1,"value":[]}'],
  ])('reports %s stored as %j', (sliceName, text) => {
    expect(decodeSlice(sliceName, text)).toEqual({
      value: DEFAULT_STORED_STATE[sliceName],
      isIntact: false,
    });
  });

  it.each([null, 7, {}, { packageName: 'a', repeatCount: 11 }])(
    'drops only the invalid record %j',
    invalidRecord => {
      const [first, second] = getStoredValue('appRules');

      expect(
        decodeSlice('appRules', encodeSlice([first, invalidRecord, second])),
      ).toEqual({ value: [first, second], isIntact: false });
    },
  );

  it.each([
    ['settings', 'globalVibration', 'yes'],
    ['settings', 'quietStart', '24:00'],
    ['settings', 'delaySec', 11],
    ['settings', 'volume', 0.5],
    ['settings', 'language', 'tlh'],
    ['chime', 'intervalMin', 0],
    ['chimeSchedule', 'pastTimes', [1, 'two']],
    ['speech', 'rate', null],
    ['entitlement', 'verifiedAt', 'today'],
    ['automation', 'lastRefusal', { at: 1 }],
  ])('resets only %s.%s when it is %j', (sliceName, field, invalidValue) => {
    const fields = getStoredValue(sliceName);
    const text = encodeSlice({ ...fields, [field]: invalidValue });

    expect(decodeSlice(sliceName, text)).toEqual({
      value: { ...fields, [field]: DEFAULT_STORED_STATE[sliceName][field] },
      isIntact: false,
    });
  });
});

describe('mergeSlice', () => {
  it('returns the stored value when nothing changed', () => {
    const storedRules = [chatRule];

    expect(
      mergeSlice('appRules', storedRules, DEFAULT_STORED_STATE.appRules),
    ).toBe(storedRules);
  });

  it('replaces only the stored records that changed', () => {
    const changedRule = { ...chatRule, patternId: 'tap' };

    expect(mergeSlice('appRules', [chatRule, mailRule], [changedRule])).toEqual(
      [changedRule, mailRule],
    );
  });

  it('keeps the newest 500 history events', () => {
    const storedEvents = Array.from({ length: 500 }, (_, id) => ({ id }));
    const newEvent = { id: 'new' };

    expect(mergeSlice('history', storedEvents, [newEvent])).toEqual([
      newEvent,
      ...storedEvents.slice(0, 499),
    ]);
  });

  it('replaces only the stored fields that changed', () => {
    const storedSettings = getStoredValue('settings');
    const currentSettings = { ...DEFAULT_STORED_STATE.settings, delaySec: 9 };

    expect(mergeSlice('settings', storedSettings, currentSettings)).toEqual({
      ...storedSettings,
      delaySec: 9,
    });
  });
});
