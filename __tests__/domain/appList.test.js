import { getApp, partitionApps, searchApps } from '../../src/domain/appList';
import {
  cafeApp,
  chatApp,
  chatRule,
  mailApp,
  mailRule,
} from '../../test/testData';

const apps = [
  mailApp,
  { packageName: 'com.example.books', label: 'eBooks+' },
  chatApp,
  cafeApp,
];
const listLabels = listedApps => listedApps.map(({ label }) => label);

describe('partitionApps', () => {
  it('sorts by label whatever the case', () => {
    const { otherApps } = partitionApps({ apps, appRules: [] }, 'en');

    expect(listLabels(otherApps)).toEqual([
      'Café Finder',
      'Chat',
      'eBooks+',
      'Mail',
    ]);
  });

  it.each([
    ['lists an enabled rule as configured', [mailApp], true, [mailApp], []],
    ['lists a disabled rule with the others', [mailApp], false, [], [mailApp]],
    ['lists the enabled rule of an uninstalled app', [], true, [mailApp], []],
    ['omits the disabled rule of an uninstalled app', [], false, [], []],
  ])('%s', (_, installedApps, enabled, configuredApps, otherApps) => {
    const state = { apps: installedApps, appRules: [{ ...mailRule, enabled }] };

    expect(partitionApps(state, 'en')).toMatchObject({
      configuredApps,
      otherApps,
    });
  });
});

describe('searchApps', () => {
  const { otherApps } = partitionApps({ apps, appRules: [] }, 'en');

  it.each([
    ['CAFE', ['Café Finder']],
    [' finder ', ['Café Finder']],
    ['chát', ['Chat']],
    ['+', ['eBooks+']],
    ['.', []],
    [' ', listLabels(otherApps)],
  ])('for %j finds %j', (query, expectedLabels) => {
    expect(listLabels(searchApps(otherApps, query))).toEqual(expectedLabels);
  });
});

describe('getApp', () => {
  it.each([
    ['the installed label first', [chatApp], 'Stored', 'Chat'],
    ['the label of the rule second', [], 'Stored', 'Stored'],
    ['the package name last', [], '', chatApp.packageName],
  ])('uses %s', (_, installedApps, label, expectedLabel) => {
    const state = { apps: installedApps, appRules: [{ ...chatRule, label }] };

    expect(getApp(state, chatApp.packageName).label).toBe(expectedLabel);
  });
});
