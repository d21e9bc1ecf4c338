import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { flushMicrotasks } from '../dev/flushMicrotasks';
import { App } from '../src/App';
import { ConfirmDialog } from '../src/components/ConfirmDialog';
import { createTestAdapters, startRuntimeOn } from './startTestRuntime';

// Long enough for navigation, list batches and fades; shorter than a snackbar stays.
const ANIMATION_MS = 400;
const CLOCK_POLL_MS = 1000;

export const APP_NAMES = /^(Café Finder|Chat|Mail)$/;

/** Runs `action`, such as a fake's control, then lets the runtime and the screens settle. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    await flushMicrotasks();
  });
  await act(async () => jest.advanceTimersByTime(ANIMATION_MS));
}

export async function renderAppOn(adapters) {
  const runtime = await startRuntimeOn(adapters);
  render(<App runtime={runtime} ConfirmDialog={ConfirmDialog} />);
  await runAndSettle();
  return runtime;
}

/** Renders the whole app. It takes the options of `createTestAdapters`. */
export async function renderApp(options) {
  return renderAppOn(await createTestAdapters(options));
}

// A `name` matches the control's label or any one text inside it.
export const getButton = name => screen.getByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

export const getHeading = name => screen.getByRole('heading', { name });

export const getRadio = name => screen.getByRole('radio', { name });

export const getSwitch = name => screen.getByRole('switch', { name });

/** Returns the visible labels of the default apps, in screen order. */
export function listAppNames() {
  return screen.getAllByText(APP_NAMES).map(text => text.props.children);
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await runAndSettle();
}

export const pressButton = name => pressControl('button', name);

export const pressRadio = name => pressControl('radio', name);

export const pressSwitch = name => pressControl('switch', name);

export const openTab = name => pressControl('tab', name);

/** Renders the app with `options` and opens the tab `tabName`. */
export async function renderTab(tabName, options) {
  const runtime = await renderApp(options);
  await openTab(tabName);
  return runtime;
}

/** Like `renderTab`, then opens the screen behind that tab's button `buttonName`. */
export async function renderScreen(tabName, buttonName, options) {
  const runtime = await renderTab(tabName, options);
  await pressButton(buttonName);
  return runtime;
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}

/** Delivers every press before the next render, as Android does while JavaScript is busy. */
export function pressButtonsAtOnce(...names) {
  const buttons = names.map(getButton);
  return runAndSettle(() => buttons.forEach(button => fireEvent.press(button)));
}

export function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await runAndSettle();
}

export function postNotification({ notificationListener }, notification) {
  return runAndSettle(() =>
    notificationListener.postNotification(notification),
  );
}

/** Advances the phone's clock, then lets the screens poll it. */
export async function advanceClock({ clock }, durationMs) {
  await runAndSettle(() => clock.advanceTime(durationMs));
  await runAndSettle(() => jest.advanceTimersByTime(CLOCK_POLL_MS));
}
