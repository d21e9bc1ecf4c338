import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after mounting. Controls save on change, so the second
 * press of a double tap must not reach a screen or sheet that the first one opened.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsActive(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
