import { applyAppRuleChanges } from '../../domain/appRules';

export function createAppRuleActions(set) {
  return {
    /** `app` is `{ packageName, label }`. The first change creates its rule. */
    updateAppRule(app, changes) {
      set(({ appRules }) => ({
        appRules: applyAppRuleChanges(appRules, app, changes),
      }));
    },
  };
}
