export function createFakeDeviceInfo() {
  const deviceInfo = {
    languageTags: ['en-US'],
    uses24HourFormat: true,

    getLanguageTags: () => deviceInfo.languageTags,

    is24HourFormat: () => deviceInfo.uses24HourFormat,

    getAppVersion: () => '1.0.0',
  };
  return deviceInfo;
}
