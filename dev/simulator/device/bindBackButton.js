import { BackHandler } from 'react-native';

/** Makes Escape the hardware back button. React Native Web's own only logs an error. */
export function bindBackButton() {
  const handlers = new Set();

  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };

  window.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      // Android calls the newest handler first and stops at one that returns true.
      [...handlers].reverse().some(handler => handler());
    }
  });
}
