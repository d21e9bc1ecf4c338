import { NativeModules } from 'react-native';

const { ThrumAutomationSender } = NativeModules;

export const automationSender = {
  /** Broadcasts `action` with string `extras` to Thrum's own receiver; resolves once sent. */
  sendBroadcast: (action, extras) =>
    ThrumAutomationSender.sendBroadcast(action, extras),
};
