import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// Android's own double-tap timeout.
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Briefly covers its parent, so that the second tap of a double tap cannot press a new button. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
