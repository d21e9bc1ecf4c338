import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import * as adapters from './src/adapters';
import { startRuntime } from './src/application/startRuntime';

const runtime = startRuntime(adapters);

// The provider runs only for an Activity, so a background start evaluates no screen.
AppRegistry.registerComponent(appName, () => {
  const { App } = require('./src/App');
  const { ConfirmDialog } = require('./src/components/ConfirmDialog');
  return () => createElement(App, { runtime, ConfirmDialog });
});
