import { createAlert } from '../../domain/alert';
import { findAppRule } from '../../domain/appRules';
import {
  ACTIONS,
  CommandRefusal,
  parseMinutes,
  parsePatternId,
  parsePlayablePattern,
  parseTarget,
} from '../../domain/automationCommand';
import { PRESET_PATTERNS } from '../../domain/patterns';

/** Returns a Map from each broadcast action to the function that executes it with its extras. */
export function createAutomationCommands({
  adapters,
  store,
  translateText,
  deliverAlert,
}) {
  const { muteAlerts, unmuteAlerts, toggleMute, updateAppRule } =
    store.getState();
  const lookupsByPackageName = new Map();

  function listNamedPatterns() {
    const presets = PRESET_PATTERNS.map(({ id }) => ({
      id,
      name: translateText(`presets.${id}`),
    }));
    return [...presets, ...store.getState().customPatterns];
  }

  /** Commands for one app share its lookup, so that they apply in the order in which they arrived. */
  function lookUpApp(packageName) {
    if (!lookupsByPackageName.has(packageName)) {
      const lookup = adapters.installedApps
        .getApp(packageName)
        .finally(() => lookupsByPackageName.delete(packageName));
      lookupsByPackageName.set(packageName, lookup);
    }
    return lookupsByPackageName.get(packageName);
  }

  async function updateRule(extras, changes) {
    const packageName = extras.package?.trim() ?? '';
    const app =
      findAppRule(store.getState().appRules, packageName) ??
      (await lookUpApp(packageName));
    if (app === null) {
      throw new CommandRefusal('unknownApp');
    }
    updateAppRule(app, changes);
  }

  function playPattern(extras) {
    return deliverAlert(
      createAlert(store.getState(), {
        source: 'automation',
        ...parsePlayablePattern(listNamedPatterns(), extras.pattern),
        target: parseTarget(extras.target),
      }),
    );
  }

  function setAppPattern(extras) {
    const patternId = parsePatternId(listNamedPatterns(), extras.pattern);
    return updateRule(extras, { patternId });
  }

  return new Map([
    [
      ACTIONS.mute,
      extras => muteAlerts({ durationMin: parseMinutes(extras.minutes) }),
    ],
    [ACTIONS.unmute, unmuteAlerts],
    [ACTIONS.toggleMute, toggleMute],
    [ACTIONS.play, playPattern],
    [ACTIONS.enableApp, extras => updateRule(extras, { enabled: true })],
    [ACTIONS.disableApp, extras => updateRule(extras, { enabled: false })],
    [ACTIONS.setAppPattern, setAppPattern],
  ]);
}
