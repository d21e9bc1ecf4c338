import { findEnabledAppRule } from '../../domain/appRules';
import { findContactRuleByKey } from '../../domain/contactRules';

const SCREENS_BY_REASON = {
  muted: 'Apps',
  accessRevoked: 'SetupCheck',
  missedDeadline: 'SetupCheck',
  watchUnreachable: 'WatchSetup',
  phoneFallback: 'WatchSetup',
  quietHours: 'Settings',
  doNotDisturb: 'Settings',
  watchSleepMode: 'Settings',
  watchScreenOn: 'Settings',
  watchCharging: 'Settings',
  shortened: 'Settings',
};

const SCREENS_BY_SOURCE = {
  chime: 'Chime',
  automation: 'Automation',
  disconnect: 'Settings',
  test: 'SetupCheck',
};

/** Returns the name of the screen with the rule or setting that is responsible for `event`. */
export function findEventDestination(
  event,
  { appRules, contactRules, settings },
) {
  const { source, packageName, contactKey, reason } = event;
  if (reason in SCREENS_BY_REASON) {
    return SCREENS_BY_REASON[reason];
  }
  if (findContactRuleByKey(contactRules, contactKey) !== null) {
    return 'ContactRule';
  }
  if (packageName === null) {
    return SCREENS_BY_SOURCE[source];
  }
  const isFromGlobalRule =
    source === 'notification' &&
    reason === null &&
    settings.globalVibration &&
    findEnabledAppRule(appRules, packageName) === null;
  return isFromGlobalRule ? 'Settings' : 'AppRule';
}
