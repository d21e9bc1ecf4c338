import {
  findAppRule,
  findEnabledAppRule,
  listEnabledAppRules,
} from './appRules';
import { memoizeByReference } from './memoize';
import { foldCaseAndAccents, sortByText } from './text';

const indexApps = memoizeByReference(
  apps => new Map(apps.map(app => [app.packageName, app])),
);

/** Returns the installed app, or a substitute without an icon that has its rule's label. */
export function getApp({ apps, appRules }, packageName) {
  return (
    indexApps(apps).get(packageName) ?? {
      packageName,
      label: findAppRule(appRules, packageName)?.label || packageName,
      iconUri: null,
    }
  );
}

/**
 * Returns `{ configuredApps, otherApps }`, sorted for `language`, each app with a
 * `searchKey`. An enabled rule is listed even when its app is not installed.
 */
export function partitionApps({ apps, appRules }, language) {
  const enabledRules = listEnabledAppRules(appRules);
  const packageNames = new Set(
    [...apps, ...enabledRules].map(({ packageName }) => packageName),
  );
  const listedApps = [...packageNames]
    .map(packageName => getApp({ apps, appRules }, packageName))
    .map(app => ({ ...app, searchKey: foldCaseAndAccents(app.label) }));
  const sortedApps = sortByText(listedApps, 'label', language);
  const isConfigured = app =>
    findEnabledAppRule(appRules, app.packageName) !== null;
  return {
    configuredApps: sortedApps.filter(isConfigured),
    otherApps: sortedApps.filter(app => !isConfigured(app)),
  };
}

export function searchApps(apps, query) {
  const searchKey = foldCaseAndAccents(query);
  return apps.filter(app => app.searchKey.includes(searchKey));
}
