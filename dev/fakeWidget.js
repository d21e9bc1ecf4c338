import { flushMicrotasks } from './flushMicrotasks';

export function createFakeWidget({ appLifecycle, eventQueue, systemUi }) {
  const widget = {
    /** Null until the first `setContent`; the widget is then locked. */
    content: null,
    canPin: true,

    setContent({ state, title, subtitle }) {
      widget.content = { state, title, subtitle };
    },

    async requestPin() {
      if (widget.canPin) {
        systemUi.openScreen('widgetPin');
      }
      return widget.canPin;
    },

    async tapWidget() {
      if (widget.content === null || widget.content.state === 'locked') {
        await appLifecycle.openUrl('thrum://premium');
        return;
      }
      eventQueue.enqueueEvent({ type: 'widgetTapped' });
      await flushMicrotasks();
    },
  };
  return widget;
}
