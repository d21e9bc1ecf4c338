import { NativeModules } from 'react-native';

const { ThrumWidget } = NativeModules;

export const widget = {
  /**
   * `state` is `active`, `muted` or `locked`. A tap on a locked widget opens
   * `thrum://premium`; any other tap queues `widgetTapped`. Returns nothing.
   */
  setContent: ({ state, title, subtitle }) =>
    ThrumWidget.setContent(state, title, subtitle),

  /** Resolves to whether the launcher showed its prompt for adding the widget. */
  requestPin: () => ThrumWidget.requestPin(),
};
