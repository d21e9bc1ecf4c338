export function createFakeDeviceInfo() {
  const deviceInfo = {
    languageTags: ['en-US'],
    uses24HourFormat: true,
    appVersion: '1.0.0',

    getLanguageTags: () => deviceInfo.languageTags,

    is24HourFormat: () => deviceInfo.uses24HourFormat,

    getAppVersion: () => deviceInfo.appVersion,
  };
  return deviceInfo;
}
