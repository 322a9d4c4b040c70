import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap does not reach a control that has
 * taken the first one's place. Make it the last child, and change its `key` to cover the parent again.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isActive && <View collapsable={false} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}
