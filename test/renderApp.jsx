import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { flushMicrotasks } from '../dev/flushMicrotasks';
import { App } from '../src/App';
import { ConfirmDialog } from '../src/components/ConfirmDialog';
import { startTestRuntime } from './startTestRuntime';

// Long enough for navigation, list batches and fades; shorter than a snackbar stays.
const ANIMATION_MS = 400;

/** Runs `action`, such as a fake's control, then lets the runtime and the screens settle. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    await flushMicrotasks();
  });
  await act(async () => jest.advanceTimersByTime(ANIMATION_MS));
}

export async function renderRuntime(runtime) {
  render(<App runtime={runtime} ConfirmDialog={ConfirmDialog} />);
  await runAndSettle();
  return runtime;
}

/** Renders the whole app. It takes the options of `createTestAdapters`. */
export async function renderApp(options) {
  return renderRuntime(await startTestRuntime(options));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await runAndSettle();
}

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}
